import fc from 'fast-check';

import { writeTemporaryFile } from '@/lib/temporaryFiles';
import { CancellationError } from '@/tasks/domain/cancellation';

import { createObjectLookup } from './pdfFixtures';
import { setUpPdfJob } from './pdfJob';
import { readPdf } from '../../support/readPdf';
import {
  concatBytes,
  createImage,
  overwriteBytes,
} from '../image-structure/imageFixtures';
import { mutateBytes } from '../image-structure/mutateBytes';

const job = setUpPdfJob();
let jpeg;
let photo;

beforeAll(async () => {
  jpeg = await createImage().jpeg().toBuffer();
  photo = job.saveImage('photo.jpg', jpeg);
});

test('reports each unreadable image by name and keeps the rest', async () => {
  const truncated = jpeg.subarray(0, -100);
  const { bytes, inputFailures } = await job.writeImages([
    job.saveImage('empty.jpg', ''),
    photo,
    job.saveImage('truncated.jpg', truncated),
    job.saveImage('spliced.jpg', concatBytes(truncated, jpeg)),
    { ...photo, name: 'missing.jpg', uri: `${photo.uri}.missing` },
    photo,
  ]);
  expect(inputFailures).toEqual([
    { name: 'empty.jpg', error: expect.stringContaining('empty') },
    { name: 'truncated.jpg', error: expect.stringContaining('incomplete') },
    { name: 'spliced.jpg', error: expect.stringContaining('damaged') },
    {
      name: 'missing.jpg',
      error: expect.stringContaining('could not be read'),
    },
  ]);
  expect(await readPdf(bytes)).toHaveLength(2);
});

test('rejects and leaves no file when no image is readable', async () => {
  await expect(
    job.writeImages([job.saveImage('empty.jpg', '')]),
  ).rejects.toMatchObject({
    name: 'UserFacingError',
    message: expect.stringContaining('empty.jpg'),
  });
  expect(await job.listTemporaryFiles()).toEqual([]);
});

test.each(['append', 'close'])(
  'rejects and leaves no file when %s fails',
  async (method) => {
    const { openWriter } = job.services.appFiles;
    jest
      .spyOn(job.services.appFiles, 'openWriter')
      .mockImplementation(async (path) => {
        const writer = await openWriter(path);
        async function failAfterCall(bytes) {
          await writer[method](bytes);
          throw new Error('No space left');
        }
        return { ...writer, [method]: failAfterCall };
      });
    await expect(job.writeImages([photo])).rejects.toThrow('No space left');
    expect(await job.listTemporaryFiles()).toEqual([]);
  },
);

test('downscales a huge image instead of decoding it at full size', async () => {
  const sizeOffset = jpeg.indexOf(Buffer.of(0xff, 0xc0)) + 5;
  // 8,192 × 16,384 pixels
  const hugeJpeg = overwriteBytes(jpeg, sizeOffset, [0x20, 0, 0x40, 0]);
  const { imageCodec } = job.services;
  const downscaleImage = jest
    .spyOn(imageCodec, 'downscaleImage')
    .mockImplementation((_uri, _maxSide, encoding) =>
      imageCodec.reencodeImage(photo.uri, encoding),
    );
  const image = job.saveImage('huge.jpg', hugeJpeg);
  await job.writeImages([image], { quality: 80 });
  expect(downscaleImage).toHaveBeenCalledWith(image.uri, 10_198, {
    format: 'jpeg',
    quality: 80,
  });
});

test('reports progress for each page', async () => {
  await job.writeImages([photo, photo]);
  expect(job.context.reportProgress.mock.calls).toEqual([
    [0, 'Page 1 of 2'],
    [0.5, 'Page 2 of 2'],
    [1],
  ]);
});

test('lets a timer cancel the job, and leaves no file', async () => {
  let time = performance.now();
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 100));
  setTimeout(() => job.controller.abort(), 0);
  await expect(job.writeImages([photo, photo])).rejects.toThrow(
    CancellationError,
  );
  expect(await job.listTemporaryFiles()).toEqual([]);
});

test('deletes each prepared image before it prepares the next', async () => {
  const fileCounts = [];
  async function prepareImage() {
    fileCounts.push((await job.listTemporaryFiles()).length);
    return writeTemporaryFile(job.services.appFiles, 'jpg', jpeg);
  }
  const page = { uri: 'unused', name: 'Page', rotation: 0 };
  const { bytes } = await job.writeImages([page, page], { prepareImage });
  expect(await readPdf(bytes)).toHaveLength(2);
  expect(fileCounts).toEqual([1, 1]);
  expect(await job.listTemporaryFiles()).toHaveLength(1);
});

test.each(['baseline', 'progressive'])(
  'embeds a mutated %s JPEG or reports a known cause',
  async (kind) => {
    const input = await createImage()
      .withIccProfile('p3')
      .jpeg({ progressive: kind === 'progressive' })
      .toBuffer();
    const property = fc.asyncProperty(mutateBytes(input), async (mutated) => {
      const { bytes, inputFailures } = await job.writeImages([
        job.saveImage('mutated.jpg', mutated),
        photo,
      ]);
      const lookupObject = await createObjectLookup(bytes);
      expect(lookupObject('Pages', 'Kids').size() + inputFailures.length).toBe(
        2,
      );
      expect(JSON.stringify(inputFailures)).not.toContain('could not be read');
    });
    await fc.assert(property, { seed: 1, numRuns: 150 });
  },
);
