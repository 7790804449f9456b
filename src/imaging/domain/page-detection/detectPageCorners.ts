import type { Quad } from '../../types';
import { loadFeatureMaps, type PageDetectionServices } from './loadFeatureMaps';
import { locatePage } from './locatePage';

/**
 * Resolves to the page's corners as fractions of the upright image, or to null
 * when no page is evident. Rejects when the file at `uri` cannot be decoded.
 */
export async function detectPageCorners(
  services: PageDetectionServices,
  uri: string,
): Promise<Quad | null> {
  return locatePage(await loadFeatureMaps(services, uri));
}
