import { francAll } from 'franc-min';

import { LANGUAGE_NAMES } from './languageNames';

const MIN_LETTER_COUNT = 50;
const MIN_SCORE_MARGIN = 0.02;

/** The English name of the language, or null when the evidence is weak. */
export function detectLanguage(text: string): string | null {
  const words = text.match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  const [[code, score], runnerUp] = francAll(words.join(' '), {
    only: Object.keys(LANGUAGE_NAMES),
    minLength: MIN_LETTER_COUNT,
  });
  if (runnerUp && score - runnerUp[1] < MIN_SCORE_MARGIN) return null;
  return LANGUAGE_NAMES[code] ?? null;
}
