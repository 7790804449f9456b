const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** `formatCount(1200, 'page')` returns "1,200 pages". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatByteSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_KILOBYTE) return `${sizeBytes} B`;
  if (sizeBytes < BYTES_PER_MEGABYTE) {
    return `${Math.round(sizeBytes / BYTES_PER_KILOBYTE)} KB`;
  }
  return `${Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
}
