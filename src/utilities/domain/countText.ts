import { countGraphemes } from '@/lib/graphemes';

export interface TextCounts {
  wordCount: number;
  characterCount: number;
  nonSpaceCharacterCount: number;
  lineCount: number;
}

const HAN_AND_KANA = String.raw`\u3005-\u3007\u3041-\u3096\u30a1-\u30fa\u30fc\u3400-\u4dbf\u4e00-\u9fff\uf900-\ufaff\uff66-\uff9d\u{20000}-\u{3ffff}`;
const UNSPACED_PUNCTUATION = String.raw`—…、。・！（），：；？\u3008-\u3011`;

// Chinese and Japanese have no spaces, so each of their characters is a word,
// as in word processors. Any other word starts at a letter or a digit.
const WORD_PATTERN = new RegExp(
  String.raw`[${HAN_AND_KANA}]|[\p{L}\p{N}][^\s${HAN_AND_KANA}${UNSPACED_PUNCTUATION}]*`,
  'gu',
);
const SPACE_RUN_PATTERN = /\s+/g;
const LINE_BREAK_RUN_PATTERN = /[\n\r\u2028\u2029]+/g;

function countMatchedCodeUnits(text: string, pattern: RegExp): number {
  return text.length - text.replace(pattern, '').length;
}

export function countText(text: string): TextCounts {
  const normalizedText = text.replaceAll('\r\n', '\n');
  const characterCount = countGraphemes(text);
  const spaceCount = countMatchedCodeUnits(normalizedText, SPACE_RUN_PATTERN);
  const lineBreakCount = countMatchedCodeUnits(
    normalizedText,
    LINE_BREAK_RUN_PATTERN,
  );
  return {
    wordCount: text.match(WORD_PATTERN)?.length ?? 0,
    characterCount,
    nonSpaceCharacterCount: characterCount - spaceCount,
    lineCount: text === '' ? 0 : lineBreakCount + 1,
  };
}
