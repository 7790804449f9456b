/** 0 for an empty array. */
export function getMean(values: number[]): number {
  const sum = values.reduce((total, value) => total + value, 0);
  return sum / Math.max(1, values.length);
}

/** The `count` items with the highest scores, best first. */
export function selectTopItems<Item>(
  items: Item[],
  count: number,
  getScore: (item: Item) => number,
): Item[] {
  const scores = items.map(getScore);
  // A native numeric sort finds the cutoff without comparator calls.
  const minScore = new Float64Array(scores).sort()[
    Math.max(0, items.length - count)
  ];
  const indices: number[] = [];
  scores.forEach((score, index) => {
    if (score >= minScore) indices.push(index);
  });
  return indices
    .sort((first, second) => scores[second] - scores[first] || first - second)
    .slice(0, count)
    .map((index) => items[index]);
}

/** A soft threshold: 0 at 0, 0.5 at `midpoint`, and approaching 1 above it. */
export function applySoftThreshold(value: number, midpoint: number): number {
  return (value * value) / (value * value + midpoint * midpoint);
}
