import { addPickedImages } from '@/picking/domain/addPickedImages';
import { BATCH_LIMITS, MAX_IMAGE_BYTES } from '@/picking/domain/limits';

import {
  createFakeServices,
  createTaskContext,
  FIXED_BITMAP,
} from '../../fakes/fakeServices';

const services = createFakeServices();

function addFiles(
  files,
  { currentImages = [], mayHideNames = false, limits = BATCH_LIMITS } = {},
) {
  return addPickedImages(
    services.sourceReader,
    { files, currentImages, limits, mayHideNames },
    createTaskContext(),
  );
}

test.each([
  ['a.JPG', 'image/jpeg', 'jpg'],
  ['a.jpeg', null, 'jpeg'],
  ['a.jpg', 'application/octet-stream', 'jpg'],
  ['a.jpg', 'IMAGE/JPG; charset=binary', 'jpg'],
  [null, 'image/*', 'jpg'],
])(
  'a JPEG named %j of type %j gets the extension %j',
  async (name, mimeType, extension) => {
    const { images } = await addFiles([
      services.addSourceFile(name, FIXED_BITMAP, { mimeType }),
    ]);
    expect(images).toMatchObject([
      { extension, sizeBytes: FIXED_BITMAP.length },
    ]);
  },
);

test.each([
  ['a.gif', 'image/jpeg', 'Invalid file type'],
  ['a', 'image/jpeg', 'Invalid file type'],
  ['a.jpg', 'application/pdf', 'Invalid file type'],
  ['a.png', 'image/png', 'named .png but contains a JPEG'],
  ['a.jpg', 'image/png', 'labeled image/png but contains a JPEG'],
  ['a.heic', 'image/heic', 'arrives as a JPEG'],
])(
  'a JPEG named %j of type %j is rejected with %j',
  async (name, mimeType, expectedReason) => {
    const { rejections } = await addFiles([
      services.addSourceFile(name, FIXED_BITMAP, { mimeType }),
    ]);
    expect(rejections).toEqual([
      { name, reason: expect.stringContaining(expectedReason) },
    ]);
  },
);

test('the measured size overrides a smaller declared size', async () => {
  const file = services.addSourceFile(
    'a.jpg',
    Buffer.alloc(MAX_IMAGE_BYTES + 1),
    { sizeBytes: 10 },
  );
  expect((await addFiles([file])).rejections[0].reason).toBe(
    'Over the 50 MB per-image limit',
  );
});

test('an unreadable file does not affect the others', async () => {
  const selection = await addFiles([
    { uri: 'missing', name: 'a.jpg' },
    services.addSourceFile('b.jpg'),
  ]);
  expect(selection).toMatchObject({
    images: [{ originalName: 'b.jpg' }],
    rejections: [{ name: 'a.jpg' }],
  });
});

test('picking a photo again as a file restores its hidden name, even in a full batch', async () => {
  const limits = { ...BATCH_LIMITS, maxImageCount: 1 };
  const { images: currentImages } = await addFiles(
    [services.addSourceFile('1000000033.jpg')],
    { mayHideNames: true, limits },
  );

  const { images } = await addFiles([services.addSourceFile('Tram.jpg')], {
    currentImages,
    limits,
  });

  expect(images).toMatchObject([
    { id: currentImages[0].id, originalName: 'Tram.jpg', isNameHidden: false },
  ]);
});
