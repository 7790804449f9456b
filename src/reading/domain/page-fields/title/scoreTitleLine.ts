import { isSentence } from '../layout/prose';
import { sumScores } from '../sumScores';
import type { Candidate } from '../types';
import { hasIntroduction, hasSecondaryLabel } from './cleanTitle';
import { convertToTitleCase } from './convertToTitleCase';
import type { TitleLine } from './parseTitleLine';

export interface TitleContext {
  medianHeight: number;
  /** True for a letter or an invoice, and false for a till receipt. */
  isWidePage: boolean;
  /** The `centerY` of the topmost line that could be a name. */
  firstNameY: number;
  /** The `centerY` of the first address, number or price below that line. */
  letterheadEndY: number;
  /** The words of each web address and closing line, without separators. */
  signatures: { centerY: number; letters: string }[];
}

const TITLE_SCORES = {
  hasLegalForm: 9,
  hasTradeWord: 2,
  isIntroduced: 3,
  isSubject: 2,
  isFirstName: 3,
  precedesDetails: 1,
  isProminent: 2,
  matchesSignature: 2,
  followsAddress: -2,
  isBelowLetterhead: -10,
  isRecipient: -12,
  isDocumentType: -4,
  isParenthetical: -3,
  isSentence: -8,
  resemblesNoise: -8,
};

const MIN_SUPPORTED_SCORE = 4;
const MIN_PROMINENT_HEIGHT_RATIO = 1.3;
const MIN_SIGNATURE_LENGTH = 4;

/** The sender's one-line address, printed above the recipient's. */
const RETURN_ADDRESS_PATTERN =
  /\p{L}\.?(?:,| [·•|*+.-]) [^\d]{3,40}\d.{0,8}\b\d{5} \p{L}/u;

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

function isFirstName({ cell }: TitleLine, context: TitleContext): boolean {
  return Math.abs(cell.centerY - context.firstNameY) < cell.height / 2;
}

function isRecipient(
  paragraph: TitleLine[],
  index: number,
  context: TitleContext,
): boolean {
  const followsMarker = paragraph
    .slice(Math.max(0, index - 2), index)
    .some(
      ({ kind, cell }) =>
        kind === 'recipientLabel' || RETURN_ADDRESS_PATTERN.test(cell.text),
    );
  const isSecondAddress =
    context.isWidePage &&
    paragraph.slice(index + 1).some(({ kind }) => kind === 'detail') &&
    !paragraph.some((line) => isFirstName(line, context)) &&
    !RETURN_ADDRESS_PATTERN.test(paragraph[index].cell.text) &&
    !matchesSignature(paragraph[index], context);
  return followsMarker || isSecondAddress;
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
    isFirstName: isFirstName(line, context),
    precedesDetails: paragraph
      .slice(index + 1, index + 3)
      .some(({ kind }) => kind === 'detail'),
    isProminent:
      cell.height >= MIN_PROMINENT_HEIGHT_RATIO * context.medianHeight,
    matchesSignature: matchesSignature(line, context),
    followsAddress:
      previousLine?.kind === 'detail' && previousLine.cell.words.length > 1,
    isBelowLetterhead:
      cell.centerY > context.letterheadEndY && !hasIntroduction(cell.text),
    isRecipient: isRecipient(paragraph, index, context),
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
