import {
  matchTitlePhrases,
  MINOR_WORDS,
  type TitleCategory,
} from './titleVocabulary';
import type { PhraseMatch } from '../text/createPhraseMatcher';
import { splitWords } from '../text/splitWords';

export interface NameAnalysis {
  name: string;
  words: string[];
  phrases: PhraseMatch<TitleCategory>[];
}

export function analyzeName(name: string): NameAnalysis {
  const words = splitWords(name);
  return { name, words, phrases: matchTitlePhrases(words) };
}

/** The words outside every phrase of `categories`, without minor words. */
export function listOtherWords(
  { words, phrases }: NameAnalysis,
  categories: TitleCategory[],
): string[] {
  const excluded = phrases.filter((phrase) =>
    categories.includes(phrase.category),
  );
  return words.filter(
    (word, index) =>
      !MINOR_WORDS.has(word) &&
      !excluded.some(({ start, end }) => start <= index && index < end),
  );
}

/** A short form such as "KG" or "CO" counts only at the end of the name. */
export function hasLegalForm({ name, words, phrases }: NameAnalysis): boolean {
  return phrases.some(
    ({ category, end }) =>
      category === 'legalForm' ||
      (category === 'shortLegalForm' &&
        end === words.length &&
        !/\d.{0,4}$/.test(name)),
  );
}
