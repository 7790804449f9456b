// In the browser, a file's URI is an object URL, which images and libraries can load.
const blobsByUri = new Map<string, Blob>();

export function createBlobUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

/** Also resolves the object and data URLs that Expo's libraries create. */
export async function getBlob(uri: string): Promise<Blob> {
  return blobsByUri.get(uri) ?? (await fetch(uri)).blob();
}

export function revokeBlobUri(uri: string): void {
  blobsByUri.delete(uri);
  URL.revokeObjectURL(uri);
}
