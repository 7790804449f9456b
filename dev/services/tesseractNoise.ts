// Tesseract reads characters into rules, barcodes and textures. The phone
// engines detect text first and do not.
import {
  ALPHANUMERIC_PATTERN,
  getMeanConfidence,
  type RecognizedWord,
  type WordLine,
} from './tesseractLines';

const RELIABLE_CONFIDENCE = 80;
const MIN_LINE_CONFIDENCE = 50;
const MIN_ISOLATED_FRAGMENT_CONFIDENCE = 70;
const MIN_FRAGMENT_CONFIDENCE = 35;
const MAX_FRAGMENT_LENGTH = 2;
// Below this fraction of reliable words, the image is a scene, not a document.
const MIN_RELIABLE_WORD_FRACTION = 0.1;

const WORD_PATTERN = /[\p{L}\d]{3}|\d[.,:]?\d/u;
const RULE_PATTERN = /^[|_~]+$/;

function isReliableWord({ text, confidence }: RecognizedWord): boolean {
  return confidence >= RELIABLE_CONFIDENCE && WORD_PATTERN.test(text);
}

function isNoiseWord({ text, confidence }: RecognizedWord): boolean {
  const isFragment =
    text.length <= MAX_FRAGMENT_LENGTH || !ALPHANUMERIC_PATTERN.test(text);
  return (
    RULE_PATTERN.test(text) ||
    (isFragment && confidence < MIN_FRAGMENT_CONFIDENCE)
  );
}

function isPlausibleLine(line: WordLine): boolean {
  const hasWord = line.some(({ text }) => WORD_PATTERN.test(text));
  return (
    getMeanConfidence(line) >=
    (hasWord ? MIN_LINE_CONFIDENCE : MIN_ISOLATED_FRAGMENT_CONFIDENCE)
  );
}

export function isDocument(lines: WordLine[]): boolean {
  const words = lines.flat();
  return (
    words.filter(isReliableWord).length >
    MIN_RELIABLE_WORD_FRACTION * words.length
  );
}

export function removeNoise(lines: WordLine[]): WordLine[] {
  const plausibleLines = lines
    .map((line) => line.filter((word) => !isNoiseWord(word)))
    .filter(isPlausibleLine);
  return isDocument(lines)
    ? plausibleLines
    : plausibleLines.filter((line) => line.some(isReliableWord));
}
