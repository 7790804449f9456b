/** Returns the format of a total field: `formatCents(123450)` is "1234.50". */
export function formatCents(cents: number): string {
  return (cents / 100).toFixed(2);
}
