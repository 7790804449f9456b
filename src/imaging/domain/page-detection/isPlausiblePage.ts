import type { ScoredCandidate } from './scoreCandidate';

const MIN_CLEAR_SCORE = -9;
const MIN_FAINT_SCORE = -20;
const MIN_BLANK_AREA_FRACTION = 0.07;
const MIN_INK_PRESENCE = 0.15;
const MAX_CENTER_DISTANCE = 0.15;
const MAX_MARGIN_MISMATCH = 0.3;

/**
 * A clear outline suffices unless it is small and blank, like a phone or a
 * coaster. A faint one must also be whole, central and like printed paper.
 */
export function isPlausiblePage({ score, cues }: ScoredCandidate): boolean {
  const hasInk = cues.inkPresence >= MIN_INK_PRESENCE;
  if (score >= MIN_CLEAR_SCORE) {
    return hasInk || Math.exp(cues.logAreaFraction) >= MIN_BLANK_AREA_FRACTION;
  }
  return (
    score >= MIN_FAINT_SCORE &&
    hasInk &&
    cues.borderSideCount === 0 &&
    cues.centerDistance <= MAX_CENTER_DISTANCE &&
    cues.marginMismatch <= MAX_MARGIN_MISMATCH
  );
}
