import fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { openPickedPdf } from '@/picking/domain/openPickedPdf';

import { createFakeServices, FIXED_BITMAP } from '../../fakes/fakeServices';

const PDF_BYTES = readFileSync('dev/samples/Trail notes.pdf');

function openPdf(bytes, services = createFakeServices()) {
  return openPickedPdf(services, services.addSourceFile('a.pdf', bytes), {
    maxBytes: 100_000,
    message: 'Too large',
  });
}

test.each([
  ['an empty file', '', 'This file is empty'],
  ['an image', FIXED_BITMAP, 'is not a PDF'],
  ['a file over the limit', Buffer.alloc(100_001), 'Too large'],
  [
    'a cut update',
    Buffer.concat([PDF_BYTES, Buffer.from('\n99 0 obj\n<<')]),
    'the end of the file is missing',
  ],
])('%s is rejected', async (description, bytes, expectedMessage) => {
  await expect(openPdf(bytes)).rejects.toThrow(expectedMessage);
});

test('padding after the end marker is accepted', async () => {
  await expect(
    openPdf(Buffer.concat([PDF_BYTES, Buffer.alloc(5000)])),
  ).resolves.toMatchObject({ pageCount: 5 });
});

test('a PDF cut at any offset is rejected as damaged', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: PDF_BYTES.length - 2 }),
      async (length) => {
        await expect(openPdf(PDF_BYTES.subarray(0, length))).rejects.toThrow(
          'damaged',
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('a locked PDF leaves no copy in the cache', async () => {
  const services = createFakeServices();
  services.pdfRenderer.openDocument = async () => ({ status: 'locked' });

  await expect(openPdf(PDF_BYTES, services)).rejects.toThrow(
    'This PDF is locked and cannot be opened',
  );
  expect(services.listUris('cache')).toEqual([]);
});
