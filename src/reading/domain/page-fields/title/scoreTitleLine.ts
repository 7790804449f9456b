import { sumScores } from '../sumScores';
import type { Candidate } from '../types';
import { hasIntroduction, hasSecondaryLabel } from './cleanTitle';
import { convertToTitleCase } from './convertToTitleCase';
import type { TitleContext } from './createTitleContext';
import { isReturnAddress } from './markRecipient';
import type { TitleLine } from './parseTitleLine';

const TITLE_SCORES = {
  hasLegalForm: 8.5,
  hasFirmWord: 4,
  hasTradeWord: 2.5,
  isIntroduced: 3,
  isSubject: 2,
  isFirstName: 3,
  precedesDetails: 1,
  precedesCompanyNumber: 3,
  isProminent: 2,
  matchesSignature: 2,
  isBelowLetterhead: -10,
  isOutlier: -3,
  isRecipient: -8,
  isDocumentType: -4,
  isParenthetical: -3,
  isSentence: -8,
  resemblesNoise: -8,
};

const MIN_SUPPORTED_SCORE = 4;
const MIN_SUPPORTED_LENGTH = 4;

const MIN_SIGNATURE_LENGTH = 4;

/** A company number, which follows the registered name. */
const COMPANY_NUMBER_PATTERN =
  /^\W{0,3}(?:(?:co|company|reg)\W{0,2}(?:no|reg)|[a-z]{0,2}\d{5,10}[ -]?[a-z]\b)/i;

function precedesCompanyNumber(
  { cell, name }: TitleLine,
  nextLine: TitleLine | undefined,
): boolean {
  const [, restOfLine] = cell.text.split(name);
  return [restOfLine, nextLine?.cell.text].some((text = '') =>
    COMPANY_NUMBER_PATTERN.test(text),
  );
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

/** An address below the letterhead or the dateline is the recipient's. */
function isUnlabeledRecipient(
  paragraph: TitleLine[],
  index: number,
  context: TitleContext,
): boolean {
  const { cell } = paragraph[index];
  const isSecondBlock =
    context.isWidePage && !paragraph.some((line) => isFirstName(line, context));
  const isBelowDateline = cell.centerY - cell.height > context.datelineY;
  return (
    (isSecondBlock || isBelowDateline) &&
    paragraph.slice(index + 1).some(({ kind }) => kind === 'detail') &&
    !isReturnAddress(paragraph[index]) &&
    !matchesSignature(paragraph[index], context)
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
  const isRecipient =
    line.kind === 'recipient' ||
    isUnlabeledRecipient(paragraph, index, context);
  const isSubject =
    hasSecondaryLabel(cell.text) && !line.hasLegalForm && !line.hasFirmWord;
  const precedesDetails = paragraph
    .slice(index + 1, index + 3)
    .some(({ kind }) => kind === 'detail');
  const features = {
    hasLegalForm: line.hasLegalForm && !isRecipient,
    hasFirmWord:
      line.hasFirmWord &&
      line.distinctiveWords.length > 0 &&
      !line.hasLegalForm &&
      !isRecipient,
    hasTradeWord: line.hasTradeWord || line.hasLegalForm,
    isIntroduced:
      hasIntroduction(cell.text) ||
      (previousLine?.name === '' && hasIntroduction(previousLine.cell.text)),
    isSubject,
    isFirstName: isFirstName(line, context),
    precedesDetails,
    precedesCompanyNumber: precedesCompanyNumber(line, paragraph[index + 1]),
    isProminent: line.isProminent,
    matchesSignature: matchesSignature(line, context),
    isBelowLetterhead:
      cell.centerY > context.letterheadEndY &&
      !hasIntroduction(cell.text) &&
      !isSubject,
    isOutlier: context.outlierLines.includes(line),
    isRecipient,
    isDocumentType: line.kind === 'documentType',
    isParenthetical: /^\(.*\)$/.test(cell.text),
    isSentence: line.isSentence,
    resemblesNoise: line.resemblesNoise,
  };
  const score = sumScores(TITLE_SCORES, features);
  // Position and size alone do not tell a name from a note or a slogan.
  const isIdentified =
    features.hasTradeWord ||
    features.isIntroduced ||
    features.precedesCompanyNumber ||
    features.matchesSignature ||
    context.names.length === 1;
  return {
    value: convertToTitleCase(name),
    score,
    isWellSupported:
      score >= MIN_SUPPORTED_SCORE &&
      isIdentified &&
      line.distinctiveWords.length > 0 &&
      name.length >= MIN_SUPPORTED_LENGTH &&
      !features.resemblesNoise &&
      !isRecipient &&
      !features.isBelowLetterhead,
  };
}
