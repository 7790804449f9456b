const PRECISION = 10_000;

/** Keeps four decimals. pdf-lib would write up to 17 digits of each number. */
export function roundNumbers<Values extends number[] | []>(
  values: Values,
): Values {
  return values.map(
    (value) => Math.round(value * PRECISION) / PRECISION,
  ) as Values;
}
