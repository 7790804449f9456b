import {
  beginText,
  endText,
  type PDFOperator,
  setCharacterSqueeze,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
} from 'pdf-lib/cjs';

import type { Size } from '@/imaging/types';
import type { BoundingBox, TextBlock } from '@/services/types';

import type { Rectangle } from '../pageLayout';
import { DESCENT, GLYPH_WIDTH, UNITS_PER_EM } from './createFontFile';
import type { InvisibleFont } from './InvisibleFont';
import { listVisualCharacters } from './listVisualCharacters';
import { roundNumbers } from '../writing/roundNumbers';

/** Boxes are measured from the top left of an image of this size. */
export interface PageText extends Size {
  blocks: TextBlock[];
}

/** Must apply the file's EXIF orientation. */
export type RecognizeText = (uri: string) => Promise<PageText>;

export const TEXT_FONT_NAME = 'Text';

// Readers split a line into columns when its spaces are wider than the font
// size, and overlook spaces that are very narrow, as in a skewed line's tall box.
const MIN_FONT_SIZE_PER_ADVANCE = 1.5;
const MAX_FONT_SIZE_PER_ADVANCE = 2.4;
// Taller text would overlap the neighboring lines.
const MAX_FONT_SIZE_PER_HEIGHT = 1.5;

function computeFontSize(lineHeight: number, advance: number): number {
  return Math.min(
    Math.max(lineHeight, advance * MIN_FONT_SIZE_PER_ADVANCE),
    advance * MAX_FONT_SIZE_PER_ADVANCE,
    lineHeight * MAX_FONT_SIZE_PER_HEIGHT,
  );
}

function mapBoxToPage(
  [x, y, width, height]: BoundingBox,
  imageSize: Size,
  imageArea: Rectangle,
): Rectangle {
  const xScale = imageArea.width / imageSize.width;
  const yScale = imageArea.height / imageSize.height;
  return {
    x: imageArea.x + x * xScale,
    y: imageArea.y + imageArea.height - (y + height) * yScale,
    width: width * xScale,
    height: height * yScale,
  };
}

function hasArea({ x, y, width, height }: Rectangle): boolean {
  return Number.isFinite(x + y + width + height) && width > 0 && height > 0;
}

/** One string per line leaves no gaps for a reader to take for spaces. */
function createLineOperators(
  characters: string[],
  area: Rectangle,
  font: InvisibleFont,
): PDFOperator[] {
  const advance = area.width / characters.length;
  const size = computeFontSize(area.height, advance);
  const pointsPerUnit = size / UNITS_PER_EM;
  const [fontSize, widthPercent, x, baseline] = roundNumbers([
    size,
    (100 * advance) / (GLYPH_WIDTH * pointsPerUnit),
    area.x,
    area.y + (area.height - size) / 2 - DESCENT * pointsPerUnit,
  ]);
  return [
    beginText(),
    setTextRenderingMode(TextRenderingMode.Invisible),
    setFontAndSize(TEXT_FONT_NAME, fontSize),
    setCharacterSqueeze(widthPercent),
    setTextMatrix(1, 0, 0, 1, x, baseline),
    showText(font.encodeCharacters(characters)),
    endText(),
  ];
}

/** Stretches each line invisibly over its box within `imageArea`. */
export function createTextOperators(
  pageText: PageText,
  imageArea: Rectangle,
  font: InvisibleFont,
): PDFOperator[] {
  return pageText.blocks.flatMap(({ text, box }) => {
    const line = text
      .normalize('NFC')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
    const area = mapBoxToPage(box, pageText, imageArea);
    return line && hasArea(area)
      ? createLineOperators(listVisualCharacters(line), area, font)
      : [];
  });
}
