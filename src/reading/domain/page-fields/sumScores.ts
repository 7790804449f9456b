/** Adds the score of each feature that is true. */
export function sumScores<Feature extends string>(
  scores: Record<Feature, number>,
  features: Record<Feature, boolean>,
): number {
  let sum = 0;
  for (const feature in scores) {
    if (features[feature]) sum += scores[feature];
  }
  return sum;
}
