import clsx from 'clsx';
import { Text, type TextProps } from 'react-native';

import { TONE_STYLES, type Tone } from '@/design-system';

const VARIANT_CLASSES = {
  display: 'font-serif text-display',
  title: 'font-serif text-title',
  action: 'font-serif text-action',
  heading: 'font-serif text-body',
  body: 'font-sans text-body',
  label: 'font-sans-medium text-body',
  caption: 'font-sans text-caption',
  captionStrong: 'font-sans-medium text-caption',
  overline: 'font-sans text-overline uppercase tracking-overline',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

export function AppText({
  variant = 'body',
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
