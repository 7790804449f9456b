import * as v from 'valibot';

export function createIntegerSchema({
  min,
  max,
}: {
  min: number;
  max: number;
}) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}
