import { isSentence } from '../layout/prose';
import { sumScores } from '../sumScores';
import type { Candidate } from '../types';
import { hasIntroduction, hasSecondaryLabel } from './cleanTitle';
import { convertToTitleCase } from './convertToTitleCase';
import type { TitleLine } from './parseTitleLine';

export interface TitleContext {
  medianHeight: number;
  /** The `centerY` of the topmost line that could be a name. */
  firstNameY: number;
  /** The `centerY` of the first address, number or price below that line. */
  letterheadEndY: number;
  /** The words of each web address and closing line, without separators. */
  signatures: { centerY: number; letters: string }[];
}

const TITLE_SCORES = {
  hasLegalForm: 5,
  hasTradeWord: 2,
  isIntroduced: 4,
  isSubject: 2,
  isFirstName: 3,
  precedesDetails: 1,
  isProminent: 2,
  matchesSignature: 2,
  isBelowLetterhead: -6,
  isRecipient: -8,
  isDocumentType: -4,
  isParenthetical: -3,
  isSentence: -4,
  resemblesNoise: -5,
};

const MIN_SUPPORTED_SCORE = 4;
const MIN_PROMINENT_HEIGHT_RATIO = 1.3;
const MIN_SIGNATURE_LENGTH = 4;

/** OCR reads a logo as short fragments, symbols or erratic case. */
export function resemblesNoise({ name }: TitleLine): boolean {
  const hasWord = /\p{Lu}[\p{L}'.&-]{2}|\p{L}{5}/u.test(name);
  const hasSymbols = /[{}[\]^%;¢§¥£€$]/.test(name);
  const hasRepeatedLetter = /([a-z])\1\1|[EI]{4}/.test(name);
  return !hasWord || hasSymbols || hasRepeatedLetter;
}

function matchesSignature(line: TitleLine, context: TitleContext): boolean {
  const key = line.distinctiveWords.slice(0, 2).join('');
  return (
    key.length >= MIN_SIGNATURE_LENGTH &&
    context.signatures.some(
      ({ centerY, letters }) =>
        centerY !== line.cell.centerY && letters.includes(key),
    )
  );
}

/** Scores `paragraph[index]` as the title of the page. */
export function scoreTitleLine(
  paragraph: TitleLine[],
  index: number,
  context: TitleContext,
): Candidate {
  const line = paragraph[index];
  const { cell, name } = line;
  const previousLine: TitleLine | undefined = paragraph[index - 1];
  const features = {
    hasLegalForm: line.hasLegalForm,
    hasTradeWord: line.hasTradeWord || line.hasLegalForm,
    isIntroduced:
      hasIntroduction(cell.text) ||
      (previousLine?.name === '' && hasIntroduction(previousLine.cell.text)),
    isSubject: hasSecondaryLabel(cell.text) && !line.hasLegalForm,
    isFirstName: Math.abs(cell.centerY - context.firstNameY) < cell.height / 2,
    precedesDetails: paragraph
      .slice(index + 1, index + 3)
      .some(({ kind }) => kind === 'detail'),
    isProminent:
      cell.height >= MIN_PROMINENT_HEIGHT_RATIO * context.medianHeight,
    matchesSignature: matchesSignature(line, context),
    isBelowLetterhead: cell.centerY > context.letterheadEndY,
    isRecipient: paragraph
      .slice(Math.max(0, index - 2), index)
      .some(({ kind }) => kind === 'recipientLabel'),
    isDocumentType: line.kind === 'documentType',
    isParenthetical: /^\(.*\)$/.test(cell.text),
    isSentence: isSentence({ words: line.distinctiveWords }),
    resemblesNoise: resemblesNoise(line),
  };
  const score = sumScores(TITLE_SCORES, features);
  return {
    value: convertToTitleCase(name),
    score,
    isWellSupported:
      score >= MIN_SUPPORTED_SCORE &&
      !features.resemblesNoise &&
      !features.isBelowLetterhead,
  };
}
