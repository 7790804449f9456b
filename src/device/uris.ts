/** Only Android has content: URIs. */
export function isContentUri(uri: string): boolean {
  return uri.startsWith('content:');
}

/**
 * Percent-encodes each segment. `Paths.join` leaves square brackets as they
 * are, and Android's URI parser rejects them.
 */
export function joinUri(directoryUri: string, ...segments: string[]): string {
  return [
    directoryUri.replace(/\/$/, ''),
    ...segments.map(encodeURIComponent),
  ].join('/');
}
