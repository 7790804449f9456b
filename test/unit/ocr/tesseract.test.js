import { joinWords } from '../../../dev/services/tesseractLines';
import { removeNoise } from '../../../dev/services/tesseractNoise';
import { mergePasses } from '../../../dev/services/tesseractVoting';

/** Sets `text` in a monospaced font, so that equal offsets overlap. */
function createLine(text, confidence, { passIndex = 0, rowIndex = 0 } = {}) {
  const baselineY = 20 + rowIndex * 30;
  return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    confidence,
    passIndex,
    baselineY,
    lineHeight: 20,
    x0: index * 10,
    x1: (index + word.length) * 10,
    y0: baselineY - 20,
    y1: baselineY,
  }));
}

function mergeReadings(readings) {
  const passes = readings.map(([text, confidence, rowIndex], passIndex) => [
    createLine(text, confidence, { passIndex, rowIndex }),
  ]);
  return mergePasses(passes).map(joinWords);
}

describe('mergePasses', () => {
  test('prefers two agreeing passes to one more confident pass', () => {
    expect(
      mergeReadings([
        ['Cash 4.20', 85],
        ['Cash 4.70', 60],
        ['Cech 4.70', 60],
      ]),
    ).toEqual(['Cash 4.70']);
  });

  test('replaces joined words with a more confident split', () => {
    expect(
      mergeReadings([
        ['Bill_No', 40],
        ['Bill No', 90],
      ]),
    ).toEqual(['Bill No']);
  });

  test('keeps a line that only one pass found', () => {
    expect(
      mergeReadings([
        ['Total', 90, 0],
        ['Change', 70, 1],
      ]),
    ).toEqual(['Total', 'Change']);
  });
});

describe('removeNoise', () => {
  test('drops rules and barcodes from a document', () => {
    const lines = [createLine('| Total 4.70', 90), createLine('HHIIl TT', 30)];
    expect(removeNoise(lines).map(joinWords)).toEqual(['Total 4.70']);
  });

  test('drops everything from a scene without a reliable word', () => {
    expect(
      removeNoise([createLine('Ry a', 85), createLine('eee', 60)]),
    ).toEqual([]);
  });
});
