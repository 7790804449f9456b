import { francAll } from 'franc-min';

import { LANGUAGE_NAMES } from './languageNames';

const MIN_LETTER_COUNT = 40;
// Receipts and tables fall below this, and their abbreviations mislead franc.
const MIN_LETTER_FRACTION = 0.7;
const MIN_RELATIVE_LEAD = 0.15;
// Trigrams cannot separate Malay from Indonesian, so they share a name.
const IGNORED_CODES = ['zlm'];

/**
 * franc's scores converge as a text grows, so the lead over the runner-up is
 * measured against the lead over the median language.
 */
function hasSufficientMargin(scores: number[]): boolean {
  if (scores.length === 1) return true;
  const [bestScore, runnerUpScore] = scores;
  const medianScore = scores[Math.floor(scores.length / 2)];
  return (
    bestScore - runnerUpScore > MIN_RELATIVE_LEAD * (bestScore - medianScore)
  );
}

/** The English name of the language, or null when the evidence is weak. */
export function detectLanguage(text: string): string | null {
  const words = text.match(/[\p{L}\p{M}]+/gu) ?? [];
  const letterCount = words.join('').length;
  const characterCount = text.replace(/\s/g, '').length;
  if (letterCount < MIN_LETTER_COUNT) return null;
  if (letterCount < MIN_LETTER_FRACTION * characterCount) return null;

  const ranking = francAll(words.join(' '), { ignore: IGNORED_CODES });
  if (!hasSufficientMargin(ranking.map(([, score]) => score))) return null;
  const [[bestCode]] = ranking;
  return LANGUAGE_NAMES[bestCode] ?? null;
}
