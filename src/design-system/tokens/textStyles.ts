export const fontTokens = {
  serif: 'NotoSerif_500Medium',
  sans: 'NotoSans_400Regular',
  'sans-medium': 'NotoSans_500Medium',
};

export const textSizeTokens = {
  display: { fontSize: 25, lineHeight: 34 },
  title: { fontSize: 20, lineHeight: 27 },
  action: { fontSize: 17, lineHeight: 24 },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
  overline: { fontSize: 12, lineHeight: 16 },
};
