import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { loadSourcePdf } from '@/pdf/domain/loadSourcePdf';
import { writeImagePdf } from '@/pdf/domain/writeImagePdf';
import { writePagesPdf } from '@/pdf/domain/writePagesPdf';

import { createNodeImageServices } from '../../../bench/services/imageServices';
import { createSourceReader } from '../image-structure/imageFixtures';

const FIT_SETUP = { pageSize: 'fit', orientation: 'auto', marginMm: 0 };

export function loadSource(bytes, name = 'source.pdf') {
  return loadSourcePdf(createSourceReader(bytes), { uri: name, name });
}

export function selectPages(source, pageNumbers, rotation = 0) {
  return pageNumbers.map((pageNumber) => ({ source, pageNumber, rotation }));
}

/** Gives each test real services, an empty cache and a new task context. */
export function setUpPdfJob() {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'nameleaf-test-'));
  const readOutput = (result) => ({
    ...result,
    bytes: readFileSync(result.uri),
  });
  const job = {
    saveImage(name, bytes, rotation = 0) {
      const uri = join(rootDirectory, name);
      writeFileSync(uri, bytes);
      return { uri, name, rotation };
    },
    writeImages(images, options) {
      const request = { images, setup: FIT_SETUP, quality: 100, ...options };
      return writeImagePdf(job.services, request, job.context).then(readOutput);
    },
    writePages: (pages) =>
      writePagesPdf(job.services.appFiles, pages, job.context).then(readOutput),
    listTemporaryFiles: () =>
      job.services.appFiles.listNames(['cache', 'temporary']),
  };

  beforeAll(async () => {
    job.services = await createNodeImageServices(rootDirectory);
  });
  beforeEach(async () => {
    await job.services.appFiles.clearCache();
    job.controller = new AbortController();
    job.context = { signal: job.controller.signal, reportProgress: jest.fn() };
  });
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => rmSync(rootDirectory, { recursive: true }));
  return job;
}
