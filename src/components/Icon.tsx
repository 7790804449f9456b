import Ionicons from '@expo/vector-icons/Ionicons';

import { TONE_STYLES, type Tone } from '@/design-system';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'soft' }: Props) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={TONE_STYLES[tone].color}
    />
  );
}
