import { File } from 'expo-file-system';

import { appFiles } from '@/device/appFiles';
import { pdfRenderer } from '@/device/pdfRenderer';

import { pdfPageRenderer } from './support/nativeModules';

const PDF_URI = 'file:///a.pdf';
const A4 = { width: 595.28, height: 841.89 };

function renderPage(pageSize, dpi) {
  pdfPageRenderer.getPageSize.mockResolvedValueOnce(pageSize);
  return pdfRenderer.renderPage(PDF_URI, 3, dpi, {
    format: 'jpeg',
    quality: 80,
  });
}

test.each([
  [A4, 300, { width: 2480, height: 3508 }],
  [{ width: 0.2, height: 72 }, 72, { width: 1, height: 72 }],
])('renders %j at %i dpi as %j', async (pageSize, dpi, expected) => {
  expect(await renderPage(pageSize, dpi)).toMatchObject(expected);
});

test('passes a zero-based page index to the native module', async () => {
  const { uri } = await renderPage(A4, 72);
  expect(pdfPageRenderer.getPageSize).toHaveBeenCalledWith(PDF_URI, 2);
  expect(pdfPageRenderer.renderPage.mock.calls).toEqual([
    [PDF_URI, 2, 595, 842, 'jpeg', 80, uri],
  ]);
});

test('a failed render leaves no file', async () => {
  pdfPageRenderer.renderPage.mockImplementationOnce(async (...args) => {
    new File(args.at(-1)).create();
    throw new Error('Disk full');
  });
  await expect(renderPage(A4, 72)).rejects.toThrow('Disk full');
  expect(await appFiles.listNames(['cache', 'temporary'])).toEqual([]);
});
