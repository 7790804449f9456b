import { isSentence } from '../layout/prose';
import { hasCategory } from '../text/createPhraseMatcher';
import type { Cell } from '../types';
import { analyzeName, hasLegalForm, listOtherWords } from './analyzeName';
import { classifyLine, type LineKind } from './classifyLine';
import { cleanTitle } from './cleanTitle';

export interface TitleLine {
  cell: Cell;
  kind: LineKind;
  /** The part of the line that would become the title, in its original case. */
  name: string;
  /** Excludes trades, legal forms, minor words and words in parentheses. */
  distinctiveWords: string[];
  hasLegalForm: boolean;
  hasFirmWord: boolean;
  /** True for a firm word too. */
  hasTradeWord: boolean;
  /** True when the type is clearly larger than the rest of the page. */
  isProminent: boolean;
  isSentence: boolean;
  resemblesNoise: boolean;
}

/** OCR reads a logo as short fragments, symbols or repeated letters. */
function resemblesNoise(name: string): boolean {
  const hasWord = /\p{Lu}[\p{L}'.&-]{2}|\p{L}{5}/u.test(name);
  const hasSymbols = /[{}[\]^%;¢§¥£€$]/.test(name);
  const hasRepeatedLetter = /([aeio])\1\1|EEE/.test(name);
  return !hasWord || hasSymbols || hasRepeatedLetter;
}

export function parseTitleLine(cell: Cell, isProminent: boolean): TitleLine {
  const name = cleanTitle(cell.text);
  const analysis = analyzeName(name);
  const unqualifiedName = name.replace(/\([^()]*\)?/g, ' ');
  const isCompany = hasLegalForm(analysis);
  const hasFirmWord = hasCategory(analysis.phrases, 'firm');
  return {
    cell,
    kind: classifyLine(cell.text, analysis),
    // Drops the label in "Operator: Example Ltd".
    name: name.slice(name.lastIndexOf(':') + 1).trim(),
    distinctiveWords: listOtherWords(analyzeName(unqualifiedName), [
      'legalForm',
      'shortLegalForm',
      'firm',
      'trade',
    ]),
    hasLegalForm: isCompany,
    hasFirmWord,
    hasTradeWord: hasFirmWord || hasCategory(analysis.phrases, 'trade'),
    isProminent,
    isSentence: isSentence(analysis) && !isCompany,
    resemblesNoise: resemblesNoise(name),
  };
}

export function isPlausibleName(line: TitleLine): boolean {
  return line.kind === 'name' && !line.resemblesNoise && !line.isSentence;
}
