import type { SkImage } from '@shopify/react-native-skia';

import {
  BYTES_PER_PIXEL,
  readRgbaPixels,
} from '@/imaging/domain/skia/readRgbaPixels';

const MIN_VOTE_RATIO = 2;

/** Whether most text is lighter than its background, as in a dark theme. */
export function hasLightText(polarityMap: SkImage): boolean {
  const votes = readRgbaPixels(polarityMap);
  let lightVoteSum = 0;
  let darkVoteSum = 0;
  for (let offset = 0; offset < votes.length; offset += BYTES_PER_PIXEL) {
    lightVoteSum += votes[offset];
    darkVoteSum += votes[offset + 1];
  }
  return lightVoteSum > MIN_VOTE_RATIO * darkVoteSum;
}
