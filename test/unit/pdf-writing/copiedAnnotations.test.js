import { PDFDocument } from 'pdf-lib/cjs';

import { createObjectLookup, createPdf, FONT } from './pdfFixtures';
import { loadSource, selectPages, setUpPdfJob } from './pdfJob';

const job = setUpPdfJob();

async function copyPages(input, pageNumbers) {
  const pages = selectPages(await loadSource(input), pageNumbers);
  return createObjectLookup((await job.writePages(pages)).bytes);
}

describe.each([
  ['an explicit destination', '/Dest [12 0 R /Fit]', ['Dest']],
  ['a named destination', '/Dest /Chapter', ['Dest']],
  ['a GoTo action', '/A << /S /GoTo /D (Section) >>', ['A', 'D']],
])('a link with %s', (_name, target, destinationPath) => {
  const input = createPdf({
    catalog:
      '/Dests << /Chapter [12 0 R /Fit] >> /Names << /Dests << /Kids [30 0 R] >> >>',
    pages: [`/Annots [<< /Subtype /Link /Rect [0 0 9 9] ${target} >>]`, '', ''],
    objects: { 30: '<< /Names [(Section) << /D [12 0 R /Fit] >>] >>' },
  });

  test('follows its page to a new position', async () => {
    const lookupObject = await copyPages(input, [1, 3, 2]);
    expect(
      lookupObject('Pages', 'Kids', 0, 'Annots', 0, ...destinationPath, 0),
    ).toBe(lookupObject('Pages', 'Kids', 2));
  });

  test('loses its target when the page is omitted', async () => {
    const lookupObject = await copyPages(input, [1, 3]);
    const link = lookupObject('Pages', 'Kids', 0, 'Annots', 0);
    expect(link.keys().map(String)).toEqual(['/Subtype', '/Rect']);
  });
});

test('keeps a note connected to its popup and its page', async () => {
  const input = createPdf({
    pages: ['', '/Annots [30 0 R 31 0 R]'],
    objects: {
      30: '<< /Subtype /Text /Rect [0 0 9 9] /Contents (Note) /P 12 0 R /Popup 31 0 R >>',
      31: '<< /Subtype /Popup /Rect [0 0 9 9] /Parent 30 0 R >>',
    },
  });
  const lookupObject = await copyPages(input, [2]);
  const notePath = ['Pages', 'Kids', 0, 'Annots', 1, 'Parent'];
  expect(lookupObject(...notePath, 'Contents').decodeText()).toBe('Note');
  expect(lookupObject(...notePath, 'P')).toBe(lookupObject('Pages', 'Kids', 0));
});

function createFormPdf(fieldEntries) {
  return createPdf({
    catalog: `/AcroForm << /Fields [30 0 R] /DA (/Helv 9 Tf) /DR << /Font << /Helv ${FONT} >> >> >>`,
    pages: ['/Annots [31 0 R]'],
    objects: {
      30: `<< /T (name) /Kids [31 0 R] ${fieldEntries} >>`,
      31: '<< /Subtype /Widget /Rect [0 0 90 20] /Parent 30 0 R >>',
    },
  });
}

test('keeps the values of same-named fields apart in a merge', async () => {
  const pages = [];
  for (const value of ['First', 'Second']) {
    const source = await loadSource(createFormPdf(`/FT /Tx /V (${value})`));
    pages.push(...selectPages(source, [1]));
  }
  const { bytes } = await job.writePages(pages);
  const fields = (await PDFDocument.load(new Uint8Array(bytes)))
    .getForm()
    .getFields();
  expect(fields.map((field) => [field.getName(), field.getText()])).toEqual([
    ['name', 'First'],
    ['name_2', 'Second'],
  ]);
});

test("keeps the form's default appearance and its font", async () => {
  const lookupObject = await copyPages(createFormPdf('/FT /Tx'), [1]);
  expect(lookupObject('AcroForm', 'Fields', 0, 'DA').decodeText()).toBe(
    '/Helv 9 Tf',
  );
  expect(lookupObject('AcroForm', 'DR', 'Font', 'Helv')).toBeDefined();
});

test('removes the value of a signature field', async () => {
  const input = createFormPdf(
    '/FT /Sig /V << /ByteRange [0 1 2 3] /Contents <00> >>',
  );
  const field = (await copyPages(input, [1]))('AcroForm', 'Fields', 0);
  expect(field.keys().map(String)).not.toContain('/V');
});
