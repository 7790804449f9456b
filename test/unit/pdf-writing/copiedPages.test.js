import { CancellationError } from '@/tasks/domain/cancellation';

import {
  createPdf,
  createStream,
  createTextPdf,
  createTextStream,
} from './pdfFixtures';
import { loadSource, selectPages, setUpPdfJob } from './pdfJob';
import { readPdf } from '../../support/readPdf';

const RED_FORM = createStream(
  '1 0 0 rg 0 0 200 100 re f',
  '/Subtype /Form /BBox [0 0 200 100]',
);

const job = setUpPdfJob();

async function copyAndReadPages(pages) {
  return readPdf((await job.writePages(pages)).bytes);
}

test('merges pages of several sources in the given order', async () => {
  const letters = await loadSource(createTextPdf(['A', 'B', 'C']));
  const digits = await loadSource(createTextPdf(['1', '2']));
  const pages = await copyAndReadPages([
    ...selectPages(letters, [3]),
    ...selectPages(digits, [2, 1]),
    ...selectPages(letters, [1, 1]),
  ]);
  expect(pages.map(({ text }) => text)).toEqual(['C', '2', '1', 'A', 'A']);
});

test.each([
  [0, { width: 80, height: 150 }, [0.1, 0.9]],
  [90, { width: 150, height: 80 }, [0.1, 0.1]],
  [180, { width: 80, height: 150 }, [0.9, 0.1]],
  [270, { width: 150, height: 80 }, [0.9, 0.9]],
])(
  'adds %i° to an inherited rotation and crop box',
  async (rotation, expectedSize, markPosition) => {
    const input = createPdf({
      pageTree: '/Rotate -90 /CropBox [0 0 150 80]',
      pages: ['/Contents 21 0 R'],
      objects: { 21: createStream('0 50 30 30 re f') },
    });
    const [page] = await copyAndReadPages(
      selectPages(await loadSource(input), [1], rotation),
    );
    expect(page).toMatchObject(expectedSize);
    expect(page.getPixel(...markPosition)).toEqual([0, 0, 0]);
  },
);

test('leaves the source unchanged for the next output', async () => {
  const source = await loadSource(createTextPdf(['A', 'B']));
  const first = await job.writePages(selectPages(source, [1], 90));
  await job.writePages(selectPages(source, [2, 1], 180));
  const second = await job.writePages(selectPages(source, [1], 90));
  expect(second.bytes).toEqual(first.bytes);
});

test('writes an object that pages share once', async () => {
  const input = createPdf({
    pages: ['/Contents 21 0 R', '/Contents 21 0 R'],
    objects: { 21: createTextStream('Shared') },
  });
  const { bytes } = await job.writePages(
    selectPages(await loadSource(input), [1, 2]),
  );
  expect(bytes.toString('latin1').match(/Shared/g)).toHaveLength(1);
});

test.each([
  ['through a form without its own resources', '/Outer Do', ''],
  ['with a lowercase escape in its name', '/Caf#e9 Do', ''],
  ['with a comment before the operator', '/Red % comment\nDo', ''],
  ['with the operator in the next stream', '/Red', 'Do'],
])(
  'keeps an XObject that is drawn %s',
  async (_name, firstContent, secondContent) => {
    const input = createPdf({
      pageTree:
        '/Resources << /XObject << /Red 30 0 R /Caf#e9 30 0 R /Outer 31 0 R >> >>',
      pages: ['/Contents [21 0 R 22 0 R]', ''],
      objects: {
        21: createStream(firstContent),
        22: createStream(secondContent),
        30: RED_FORM,
        31: createStream('/Red Do', '/Subtype /Form /BBox [0 0 200 100]'),
      },
    });
    const [page] = await copyAndReadPages(
      selectPages(await loadSource(input), [1]),
    );
    expect(page.getPixel(0.5, 0.5)).toEqual([255, 0, 0]);
  },
);

test.each(['/OFF [31 0 R]', '/BaseState /OFF /ON [30 0 R]'])(
  'keeps a layer hidden by %s in each merged source',
  async (configuration) => {
    const input = createPdf({
      catalog: `/OCProperties << /OCGs [30 0 R 31 0 R] /D << ${configuration} >> >>`,
      pageTree: '/Resources << /Properties << /Left 30 0 R /Right 31 0 R >> >>',
      pages: ['/Contents 21 0 R', ''],
      objects: {
        21: createStream(
          '/OC /Left BDC 0 0 100 100 re f EMC /OC /Right BDC 100 0 100 100 re f EMC',
        ),
        30: '<< /Type /OCG /Name (Left) >>',
        31: '<< /Type /OCG /Name (Right) >>',
      },
    });
    const sources = [await loadSource(input), await loadSource(input)];
    const pages = await copyAndReadPages(
      sources.flatMap((source) => selectPages(source, [1])),
    );
    const levels = pages.map((page) =>
      [0.25, 0.75].map((x) => page.getPixel(x, 0.5)[0]),
    );
    expect(levels).toEqual([
      [0, 255],
      [0, 255],
    ]);
  },
);

test('leaves no file when it is cancelled', async () => {
  const source = await loadSource(createTextPdf(['A', 'B']));
  job.context.reportProgress.mockImplementation(() => job.controller.abort());
  await expect(job.writePages(selectPages(source, [1, 2]))).rejects.toThrow(
    CancellationError,
  );
  expect(await job.listTemporaryFiles()).toEqual([]);
});
