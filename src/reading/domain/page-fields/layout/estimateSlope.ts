import type { BoundingBox } from '@/services/types';

const MAX_SLOPE = 0.2;
const SLOPE_STEP = 0.005;
const ZERO_BIN_INDEX = Math.round(MAX_SLOPE / SLOPE_STEP);

// These limits make the cost independent of the page's line count.
const MAX_SAMPLE_COUNT = 150;
const NEIGHBOR_COUNT = 12;

/** The misalignment that still counts as aligned, in text heights. */
const ALIGNMENT_TOLERANCE = 0.35;
const COLUMN_VOTE_WEIGHT = 0.15;

/** The share of its votes that `MAX_SLOPE` loses, so ties favor level text. */
const STEEPNESS_PENALTY = 0.3;

/** Adds a triangular kernel centered on the slope `rise / run`. */
function addVote(
  votes: number[],
  rise: number,
  run: number,
  tolerance: number,
  weight: number,
): void {
  const center = rise / run / SLOPE_STEP + ZERO_BIN_INDEX;
  const radius = tolerance / Math.abs(run) / SLOPE_STEP;
  const firstIndex = Math.max(0, Math.ceil(center - radius));
  const lastIndex = Math.min(votes.length - 1, center + radius);
  for (let index = firstIndex; index <= lastIndex; index++) {
    votes[index] += weight * (1 - Math.abs(index - center) / radius);
  }
}

function addPairVotes(
  votes: number[],
  [x, y, width, height]: BoundingBox,
  [otherX, otherY, otherWidth, otherHeight]: BoundingBox,
): void {
  const tolerance = ALIGNMENT_TOLERANCE * Math.min(height, otherHeight);
  const deltaX = otherX + otherWidth / 2 - (x + width / 2);
  const deltaY = otherY + otherHeight / 2 - (y + height / 2);
  if (Math.abs(deltaX) > (width + otherWidth) / 2) {
    addVote(votes, deltaY, deltaX, tolerance, 1);
  } else if (deltaY > height) {
    const rightEdgeShift = x + width - (otherX + otherWidth);
    addVote(votes, x - otherX, deltaY, tolerance, COLUMN_VOTE_WEIGHT);
    addVote(votes, rightEdgeShift, deltaY, tolerance, COLUMN_VOTE_WEIGHT);
  }
}

/**
 * Returns the baseline slope (y per x) of a rotated page. Side-by-side boxes
 * vote for the slope between them. Evenly spaced rows also align one row off,
 * so the edges of stacked boxes vote too.
 */
export function estimateSlope(boxes: BoundingBox[]): number {
  const samples = [...boxes]
    .sort((first, second) => first[1] - second[1] || first[0] - second[0])
    .slice(-MAX_SAMPLE_COUNT);
  const votes = new Array<number>(2 * ZERO_BIN_INDEX + 1).fill(0);
  samples.forEach((box, index) => {
    for (const neighbor of samples.slice(index + 1, index + NEIGHBOR_COUNT)) {
      addPairVotes(votes, box, neighbor);
    }
  });

  // A box encloses its rotated line, so the flattest box limits the slope.
  const slopeLimit = Math.min(
    ...samples.map(([, , width, height]) => height / Math.max(1, width)),
  );
  let best = { slope: 0, score: 0 };
  votes.forEach((vote, index) => {
    const slope = (index - ZERO_BIN_INDEX) * SLOPE_STEP;
    const score =
      vote * (1 - (STEEPNESS_PENALTY * Math.abs(slope)) / MAX_SLOPE);
    if (score > best.score && Math.abs(slope) < slopeLimit) {
      best = { slope, score };
    }
  });
  return best.slope;
}
