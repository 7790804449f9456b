import { loadFeatureMaps } from './loadFeatureMaps';
import { locatePage } from './locatePage';
import { runStages } from './runStages';
import type { ImageServices, Quad } from '../../types';

/**
 * Resolves to the page's corners as fractions of the upright image, or to null
 * when no page is evident. Rejects when the file at `uri` cannot be decoded.
 */
export async function detectPageCorners(
  services: ImageServices,
  uri: string,
): Promise<Quad | null> {
  const maps = await loadFeatureMaps(services, uri);
  return runStages(locatePage(maps));
}
