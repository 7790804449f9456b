import type { PageField } from '@/naming/pageFieldTypes';

import type { Candidate } from './types';

const MAX_CANDIDATE_COUNT = 5;

/** The lead over the next distinct value that a confident field needs. */
export const MIN_CONFIDENT_MARGIN = 2;

/** Ranks `candidates` by score. Ties keep their input order. */
export function createPageField(candidates: Candidate[]): PageField {
  const ranked = [...candidates].sort(
    (first, second) => second.score - first.score,
  );
  const bestByValue = new Map<string, Candidate>();
  for (const candidate of ranked) {
    const key = candidate.value.toLowerCase();
    if (!bestByValue.has(key)) bestByValue.set(key, candidate);
    if (bestByValue.size === MAX_CANDIDATE_COUNT) break;
  }
  const distinct = [...bestByValue.values()];
  const [best, secondBest] = distinct;
  if (!best) return { value: null, isConfident: false, candidates: [] };

  const margin = secondBest ? best.score - secondBest.score : Infinity;
  return {
    value: best.value,
    isConfident: best.isWellSupported && margin >= MIN_CONFIDENT_MARGIN,
    candidates: distinct.map((candidate) => candidate.value),
  };
}
