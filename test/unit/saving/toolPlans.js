import { PDFDocument } from 'pdf-lib';

import { buildNames } from '@/naming/domain/buildNames';
import { createSimpleBlocks } from '@/naming/domain/rules';
import { createFileName } from '@/naming/domain/typedNames';
import { planTextFile } from '@/ocr/domain/planTextFile';
import {
  INITIAL_ORGANIZE_JOB,
  reduceOrganizeJob,
} from '@/organize-pdf/domain/organizeJob';
import { planOrganizedPdfs } from '@/organize-pdf/domain/planOrganizedPdfs';
import { loadSourcePdf } from '@/pdf/domain/loadSourcePdf';
import { writeImagePdf } from '@/pdf/domain/writeImagePdf';
import {
  createPdfExportJob,
  reducePdfExportJob,
} from '@/pdf-to-image/domain/pdfExportJob';
import { planPageImages } from '@/pdf-to-image/domain/planPageImages';
import { planCopies } from '@/rename/domain/renameJob';
import { GUIDE_CORNERS } from '@/scanner/domain/cropGeometry';
import { planScanFiles } from '@/scanner/domain/planScanFiles';

import {
  createFakeServices,
  FIXED_BITMAP,
  FIXED_TEXT,
} from '../../fakes/fakeServices';
import { createSources, DEFAULTS } from '../../support/nameSources';

const FILE_COUNT = 3;

function addNamedPhotos(services, text, extension) {
  const sources = createSources(FILE_COUNT).map((source) => {
    const bytes = Buffer.concat([FIXED_BITMAP, Buffer.from(source.id)]);
    return {
      ...source,
      ...services.addSourceFile(source.originalName, bytes),
      extension,
    };
  });
  return buildNames(createSimpleBlocks(text, DEFAULTS), sources);
}

function planScan(services, text, format) {
  const documents = addNamedPhotos(services, text, format).map((item) => ({
    ...item,
    pages: [
      {
        imageUri: item.uri,
        corners: GUIDE_CORNERS,
        filter: 'original',
        rotation: 0,
      },
    ],
  }));
  return planScanFiles(services, {
    documents,
    format,
    pageSize: 'fit',
    isSearchable: false,
  });
}

async function loadBlankPdf() {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < FILE_COUNT; index++) pdf.addPage();
  const services = createFakeServices();
  return loadSourcePdf(
    services.sourceReader,
    services.addSourceFile('a.pdf', await pdf.save()),
  );
}

/** One function per tool, which plans its outputs from a typed `text`. */
export async function createToolPlanners() {
  const pdf = {
    uri: 'source/pdf',
    name: 'a.pdf',
    pageCount: FILE_COUNT,
    source: await loadBlankPdf(),
  };
  return [
    (services, text) => planCopies(addNamedPhotos(services, text, 'jpg')),
    (services, text) => planScan(services, text, 'jpg'),
    (services, text) => planScan(services, text, 'pdf'),
    (services, text) => [
      planTextFile(services.appFiles, createFileName(text, 'txt'), FIXED_TEXT),
    ],
    (services, text) => {
      const images = addNamedPhotos(services, text, 'jpg').map((item) => ({
        ...item,
        rotation: 0,
      }));
      const request = {
        images,
        setup: { pageSize: 'A4', orientation: 'auto', marginMm: 0 },
        quality: 100,
      };
      return [
        {
          id: 'pdf',
          name: createFileName(text, 'pdf'),
          produceFile: (context) => writeImagePdf(services, request, context),
        },
      ];
    },
    (services, baseName) => {
      const job = reducePdfExportJob(createPdfExportJob(), {
        type: 'opened',
        pdf,
      });
      return planPageImages(
        services.pdfRenderer,
        { ...job, baseName },
        DEFAULTS,
      );
    },
    (services, outputName) => {
      const job = reduceOrganizeJob(INITIAL_ORGANIZE_JOB, {
        type: 'opened',
        documents: [pdf],
        rejections: [],
      });
      return planOrganizedPdfs(
        services.appFiles,
        { ...job, outputName, isSplit: true },
        DEFAULTS,
      );
    },
  ];
}
