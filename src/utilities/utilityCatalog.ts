import type { IconName } from '@/components';
import type { Tone } from '@/design-system';

import type { UtilityId } from './types';

export const UTILITIES: Record<
  UtilityId,
  { title: string; description: string; icon: IconName; tone: Tone }
> = {
  counter: {
    title: 'Word counter',
    description: 'Words, characters and lines',
    icon: 'calculator-outline',
    tone: 'success',
  },
  case: {
    title: 'Case converter',
    description: 'Upper, title, snake and more',
    icon: 'text-outline',
    tone: 'accent',
  },
  url: {
    title: 'URL encode/decode',
    description: 'Make text safe for a link',
    icon: 'link-outline',
    tone: 'note',
  },
  base64: {
    title: 'Base64 encode/decode',
    description: 'For text in any language',
    icon: 'code-slash-outline',
    tone: 'note',
  },
  browser: {
    title: 'Web browser',
    description: 'Open a web address',
    icon: 'globe-outline',
    tone: 'soft',
  },
};
