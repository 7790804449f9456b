import clsx from 'clsx';
import { Text, type TextProps } from 'react-native';

import { TONE_STYLES, type Tone } from '@/design-system';

const VARIANT_CLASSES = {
  hero: 'font-serif text-hero',
  title: 'font-serif text-title',
  action: 'font-serif text-action',
  cardTitle: 'font-serif text-paragraph',
  paragraph: 'font-sans text-paragraph',
  emphasis: 'font-sans-medium text-paragraph',
  small: 'font-sans text-small',
  smallEmphasis: 'font-sans-medium text-small',
  sectionTitle: 'font-sans text-section uppercase tracking-section',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

export function AppText({
  variant = 'paragraph',
  tone = 'default',
  className,
  ...textProps
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      className={clsx(
        VARIANT_CLASSES[variant],
        TONE_STYLES[tone].textClass,
        className,
      )}
      {...textProps}
    />
  );
}
