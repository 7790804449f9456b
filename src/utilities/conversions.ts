import { convertCase, type TextCase } from '@/lib/textCase';

import { decodeBase64Text, encodeBase64Text } from './domain/base64Codec';
import { decodeUrlText, encodeUrlText } from './domain/urlCodec';

export interface Conversion {
  label: string;
  /** Throws a `UserFacingError` for invalid input. */
  convertText(text: string): string;
}

const CASE_LABELS: [TextCase, string][] = [
  ['upper', 'UPPER CASE'],
  ['lower', 'lower case'],
  ['title', 'Title Case'],
  ['sentence', 'Sentence case'],
  ['camel', 'camelCase'],
  ['snake', 'snake_case'],
  ['kebab', 'kebab-case'],
];

/** The first conversion of each tool is its default. */
export const CONVERSIONS: Record<'case' | 'url' | 'base64', Conversion[]> = {
  case: CASE_LABELS.map(([textCase, label]) => ({
    label,
    convertText: (text) => convertCase(text, textCase),
  })),
  url: [
    { label: 'Encode', convertText: encodeUrlText },
    { label: 'Decode', convertText: decodeUrlText },
  ],
  base64: [
    { label: 'Encode', convertText: encodeBase64Text },
    { label: 'Decode', convertText: decodeBase64Text },
  ],
};
