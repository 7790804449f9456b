import { colorTokens } from './tokens/colors';

export type Tone =
  | 'default'
  | 'soft'
  | 'faint'
  | 'inverse'
  | 'inverseSoft'
  | 'accent'
  | 'success'
  | 'danger'
  | 'note';

interface ToneStyle {
  color: string;
  textClass: string;
  /** A background on which `color` has a contrast of at least 4.5:1. */
  tintClass: string;
}

// Class names are spelled out because Tailwind finds them by scanning source.
export const TONE_STYLES: Record<Tone, ToneStyle> = {
  default: {
    color: colorTokens.content.DEFAULT,
    textClass: 'text-content',
    tintClass: 'bg-inset',
  },
  soft: {
    color: colorTokens.content.soft,
    textClass: 'text-content-soft',
    tintClass: 'bg-inset',
  },
  faint: {
    color: colorTokens.content.faint,
    textClass: 'text-content-faint',
    tintClass: 'bg-inset',
  },
  inverse: {
    color: colorTokens.inverse.DEFAULT,
    textClass: 'text-inverse',
    tintClass: 'bg-content',
  },
  inverseSoft: {
    color: colorTokens.inverse.soft,
    textClass: 'text-inverse-soft',
    tintClass: 'bg-content',
  },
  accent: {
    color: colorTokens.accent.DEFAULT,
    textClass: 'text-accent',
    tintClass: 'bg-accent-tint',
  },
  success: {
    color: colorTokens.success.DEFAULT,
    textClass: 'text-success',
    tintClass: 'bg-success-tint',
  },
  danger: {
    color: colorTokens.danger.DEFAULT,
    textClass: 'text-danger',
    tintClass: 'bg-danger-tint',
  },
  note: {
    color: colorTokens.note.DEFAULT,
    textClass: 'text-note',
    tintClass: 'bg-note-tint',
  },
};
