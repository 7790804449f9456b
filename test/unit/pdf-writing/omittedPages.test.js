import { createPdf, createStream, createTextStream, FONT } from './pdfFixtures';
import { loadSource, selectPages, setUpPdfJob } from './pdfJob';
import { readPdf } from '../../support/readPdf';

const RECT = '/Rect [0 0 9 9]';
const FORM = '/Subtype /Form /BBox [0 0 200 100]';
const SECRET_IMAGE = createStream(
  'SECRET',
  '/Subtype /Image /Width 6 /Height 1 /BitsPerComponent 8 /ColorSpace /DeviceGray',
);

// Page 1 (object 11) is kept. All that says SECRET belongs to page 2 (object 12).
const SHARED_OBJECTS = {
  21: createStream('/Header Do /Secret MP BT /F1 12 Tf 20 50 Td (Kept) Tj ET'),
  22: createTextStream('SECRET'),
  23: `<< /Font << /F1 ${FONT} /F2 << /BaseFont /SECRET >> >>
    /XObject << /Header 24 0 R /Secret 25 0 R >> /Pattern << /P1 26 0 R >>
    /ExtGState << /G1 << /SMask << /G 26 0 R >> >> >> >>`,
  24: createStream('0 0 9 9 re f', `${FORM} /Resources 23 0 R`),
  25: SECRET_IMAGE,
  26: createStream('(SECRET) Tj', FORM),
};

const REFERENCE_PATHS = {
  'shared resources': {},
  'a link destination': {
    keptPage: `/Annots [<< /Subtype /Link ${RECT} /Dest [12 0 R /Fit] >>]`,
  },
  'the P entry of an annotation': {
    keptPage: `/Annots [<< /Subtype /Text ${RECT} /P 12 0 R >>]`,
  },
  'a reply to an annotation': {
    keptPage: `/Annots [<< /Subtype /Text ${RECT} /IRT 30 0 R >>]`,
    omittedPage: '/Annots [30 0 R]',
    objects: { 30: `<< /Subtype /Text ${RECT} /Contents (SECRET) >>` },
  },
  'an appearance stream': {
    keptPage: `/Annots [<< /Subtype /Stamp ${RECT} /AP << /N 24 0 R >> >>]`,
  },
  'a field tree': {
    catalog:
      '/AcroForm << /Fields [30 0 R] /XFA 22 0 R /DR << /XObject << /Secret 25 0 R >> >> >>',
    keptPage: '/Annots [31 0 R]',
    omittedPage: '/Annots [33 0 R]',
    objects: {
      30: '<< /T (person) /FT /Tx /Kids [31 0 R 32 0 R] >>',
      31: `<< /Subtype /Widget ${RECT} /T (name) /Parent 30 0 R >>`,
      32: '<< /T (salary) /V (SECRET) /Parent 30 0 R /Kids [33 0 R] >>',
      33: `<< /Subtype /Widget ${RECT} /Parent 32 0 R >>`,
    },
  },
  'a form action': {
    keptPage: `/Annots [<< /Subtype /Link ${RECT} /A << /S /Hide /T 30 0 R >> >>]`,
    omittedPage: '/Annots [31 0 R]',
    objects: {
      30: '<< /T (salary) /FT /Tx /V (SECRET) /Kids [31 0 R] >>',
      31: `<< /Subtype /Widget ${RECT} /Parent 30 0 R >>`,
    },
  },
  'article beads': {
    keptPage: '/B [30 0 R]',
    objects: {
      30: '<< /P 11 0 R /N 31 0 R >>',
      31: '<< /P 12 0 R /N 30 0 R >>',
    },
  },
  'a structure tree': {
    catalog: '/StructTreeRoot 30 0 R',
    keptPage: `/Annots [<< /Subtype /Link ${RECT} /A << /S /GoTo /D [11 0 R /Fit] /SD [31 0 R /Fit] >> >>]`,
    objects: {
      30: '<< /Type /StructTreeRoot /K 31 0 R >>',
      31: '<< /S /Document /P 30 0 R /K << /S /P /Pg 12 0 R /ActualText (SECRET) >> >>',
    },
  },
  "an editor's private data": {
    keptPage: '/PieceInfo << /Editor << /Private 22 0 R >> >>',
  },
  'the resources of a Type 3 font': {
    keptPage: `/Resources << /Font << /F1 ${FONT} /T3 30 0 R >> >>`,
    objects: {
      21: createStream('BT /T3 1 Tf /F1 12 Tf 20 50 Td (Kept) Tj ET'),
      30: '<< /Type /Font /Subtype /Type3 /CharProcs << /a 31 0 R >> /Resources 23 0 R >>',
      31: createStream('0 0 d0'),
    },
  },
};

const job = setUpPdfJob();

test.each(Object.entries(REFERENCE_PATHS))(
  'copies nothing of an omitted page through %s',
  async (_name, { catalog, keptPage = '', omittedPage = '', objects }) => {
    const input = createPdf({
      catalog,
      pageTree: '/Resources 23 0 R',
      pages: [
        `/Contents 21 0 R ${keptPage}`,
        `/Contents 22 0 R ${omittedPage}`,
      ],
      objects: { ...SHARED_OBJECTS, ...objects },
    });
    const { bytes } = await job.writePages(
      selectPages(await loadSource(input), [1]),
    );
    expect(bytes.toString('latin1')).not.toContain('SECRET');
    expect(await readPdf(bytes)).toMatchObject([{ text: 'Kept' }]);
  },
);
