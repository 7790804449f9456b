import { convertToPixelCorners } from '@/imaging/domain/homography';
import { detectPageCorners } from '@/imaging/domain/page-detection/detectPageCorners';
import { writeTemporaryFile } from '@/lib/temporaryFiles';

import { scoreDetection } from '../../../bench/corners/pageLabels';
import { generateScene } from '../../../bench/corners/scenes/generateScene';
import { setUpImageServices } from '../scan-rendering/imageHarness';

const services = setUpImageServices();

async function detectInScene(kind, seed) {
  const { jpegBytes, label } = await generateScene(kind, seed);
  const uri = await writeTemporaryFile(services.appFiles, 'jpg', jpegBytes);
  const fractions = await detectPageCorners(services, uri);
  return {
    label,
    actual: fractions && convertToPixelCorners(fractions, label),
  };
}

test.each([
  ['white-on-white', 1],
  ['clutter', 2],
  ['stripes', 3],
  ['shadow', 4],
])('finds the page in a %s scene', async (kind, seed) => {
  const { label, actual } = await detectInScene(kind, seed);
  expect(scoreDetection(label, actual)).toBeGreaterThan(0.95);
});

test('does not crop to a picture in a close-up of a page', async () => {
  const { actual } = await detectInScene('close-up', 143);
  expect(actual).toBeNull();
});
