export const fontTokens = {
  serif: 'NotoSerif_500Medium',
  sans: 'NotoSans_400Regular',
  'sans-medium': 'NotoSans_500Medium',
};

export const textSizeTokens = {
  hero: { fontSize: 25, lineHeight: 34 },
  title: { fontSize: 20, lineHeight: 27 },
  action: { fontSize: 17, lineHeight: 24 },
  paragraph: { fontSize: 15, lineHeight: 22 },
  small: { fontSize: 13, lineHeight: 18 },
  section: { fontSize: 12, lineHeight: 16 },
};
