import { textRecognizer } from '@/device/textRecognizer';

const mockRecognizeText = jest.fn();
const mockLoadLibrary = jest.fn(() => ({ recognizeText: mockRecognizeText }));
jest.mock('expo-mlkit-ocr', () => mockLoadLibrary());

function createLine(text, y) {
  return { text, boundingBox: { x: 10, y, width: 200, height: 30 } };
}

test('importing the adapter does not evaluate the OCR library', () => {
  jest.isolateModules(() => require('@/device/textRecognizer'));
  expect(mockLoadLibrary).not.toHaveBeenCalled();
});

test('returns the lines of every block with pixel boxes', async () => {
  mockRecognizeText.mockResolvedValueOnce({
    text: 'one\ntwo\nthree',
    blocks: [
      { lines: [createLine('one', 0), createLine('two', 40)] },
      { lines: [createLine('three', 120)] },
    ],
  });
  expect(await textRecognizer.recognize('file:///a.jpg')).toEqual({
    text: 'one\ntwo\nthree',
    blocks: [
      { text: 'one', box: [10, 0, 200, 30] },
      { text: 'two', box: [10, 40, 200, 30] },
      { text: 'three', box: [10, 120, 200, 30] },
    ],
  });
});

test('a line without a bounding box gets an empty box', async () => {
  mockRecognizeText.mockResolvedValueOnce({
    text: 'one',
    blocks: [{ lines: [{ text: 'one', boundingBox: {} }] }],
  });
  const { blocks } = await textRecognizer.recognize('file:///a.jpg');
  expect(blocks).toEqual([{ text: 'one', box: [0, 0, 0, 0] }]);
});

test('an engine failure rejects', async () => {
  mockRecognizeText.mockRejectedValueOnce(new Error('Failed to load image'));
  await expect(textRecognizer.recognize('file:///a.jpg')).rejects.toThrow(
    'Failed to load image',
  );
});
