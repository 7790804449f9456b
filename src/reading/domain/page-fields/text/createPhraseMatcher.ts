import { splitWords } from './splitWords';

export interface PhraseMatch<Category> {
  category: Category;
  /** Word indexes; `end` is exclusive. */
  start: number;
  end: number;
}

interface Phrase<Category> {
  category: Category;
  words: string[];
}

function indexByFirstWord<Category extends string>(
  phraseLists: Record<Category, string>,
): Map<string, Phrase<Category>[]> {
  const phrasesByFirstWord = new Map<string, Phrase<Category>[]>();
  for (const category in phraseLists) {
    for (const words of phraseLists[category].split(',').map(splitWords)) {
      const phrases = phrasesByFirstWord.get(words[0]) ?? [];
      phrases.push({ category, words });
      phrases.sort((first, second) => second.words.length - first.words.length);
      phrasesByFirstWord.set(words[0], phrases);
    }
  }
  return phrasesByFirstWord;
}

/**
 * `phraseLists` holds comma-separated phrases by category. The matcher scans
 * from left to right and takes the longest phrase at each word, so "sub total"
 * does not also match "total".
 */
export function createPhraseMatcher<Category extends string>(
  phraseLists: Record<Category, string>,
): (words: string[]) => PhraseMatch<Category>[] {
  const phrasesByFirstWord = indexByFirstWord(phraseLists);
  const findPhraseAt = (words: string[], start: number) =>
    phrasesByFirstWord
      .get(words[start])
      ?.find((phrase) =>
        phrase.words.every((word, offset) => word === words[start + offset]),
      );

  return (words) => {
    const matches: PhraseMatch<Category>[] = [];
    let start = 0;
    while (start < words.length) {
      const phrase = findPhraseAt(words, start);
      const end = start + (phrase?.words.length ?? 1);
      if (phrase) matches.push({ category: phrase.category, start, end });
      start = end;
    }
    return matches;
  };
}

export function hasCategory<Category>(
  matches: PhraseMatch<Category>[],
  category: NoInfer<Category>,
): boolean {
  return matches.some((match) => match.category === category);
}
