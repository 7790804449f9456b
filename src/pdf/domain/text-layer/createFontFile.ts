// Builds a TrueType font from 16-bit words. Field names follow the OpenType
// specification, and a 32-bit field is a pair of words.
export const UNITS_PER_EM = 1000;
export const GLYPH_WIDTH = 500;
export const ASCENT = 800;
export const DESCENT = -200;
export const GLYPH_BOX = [0, DESCENT, GLYPH_WIDTH, ASCENT];
export const GLYPH_ID = 1;
export const FONT_NAME = 'NameleafInvisible';

const GLYPH_COUNT = 2;
const VERSION_1 = [1, 0];
const FILE_CHECKSUM = 0xb1b0afba;

const listWords = (fields: Record<string, number | number[]>) =>
  Object.values(fields).flat();
const createZeros = (count: number) => new Array<number>(count).fill(0);
const splitLong = (value: number) => [value >>> 16, value & 0xffff];

// The outline is one diagonal. It fills no area, but it has the bounding box
// that PDFium needs to select a character.
const GLYPH = listWords({
  numberOfContours: 1,
  boundingBox: GLYPH_BOX,
  endPtsOfContours: 1,
  instructionLength: 0,
  onCurveFlags: 0x0101,
  xCoordinates: [0, GLYPH_WIDTH],
  yCoordinates: [DESCENT, ASCENT - DESCENT],
});

/** The tables are in tag order, as the directory requires. */
function createTables(checksumAdjustment: number): Record<string, number[]> {
  return {
    cmap: listWords({
      version: 0,
      numTables: 1,
      macRomanEncoding: [1, 0],
      subtableOffset: splitLong(12),
      format: 6,
      length: 12,
      language: 0,
      firstCode: 0,
      entryCount: 1,
      glyphIdArray: 0,
    }),
    glyf: GLYPH,
    head: listWords({
      version: VERSION_1,
      fontRevision: VERSION_1,
      checksumAdjustment: splitLong(checksumAdjustment),
      magicNumber: splitLong(0x5f0f3cf5),
      flags: 0b11,
      unitsPerEm: UNITS_PER_EM,
      createdAndModified: createZeros(8),
      boundingBox: GLYPH_BOX,
      macStyle: 0,
      lowestRecPPEM: 1,
      fontDirectionHint: 2,
      indexToLocFormat: 0,
      glyphDataFormat: 0,
    }),
    hhea: listWords({
      version: VERSION_1,
      ascender: ASCENT,
      descender: DESCENT,
      lineGap: 0,
      advanceWidthMax: GLYPH_WIDTH,
      minSideBearings: [0, 0],
      xMaxExtent: GLYPH_WIDTH,
      caretSlopeAndOffset: [1, 0, 0],
      reserved: createZeros(4),
      metricDataFormat: 0,
      numberOfHMetrics: GLYPH_COUNT,
    }),
    hmtx: [GLYPH_WIDTH, 0, GLYPH_WIDTH, 0],
    loca: [0, 0, GLYPH.length],
    maxp: listWords({
      version: VERSION_1,
      numGlyphs: GLYPH_COUNT,
      maxPoints: 2,
      maxContours: 1,
      compositeLimits: [0, 0],
      maxZones: 1,
      instructionAndComponentLimits: createZeros(8),
    }),
    name: listWords({
      version: 0,
      count: 1,
      storageOffset: 18,
      windowsUnicodeEncoding: [3, 1],
      englishLanguageId: 0x0409,
      postScriptNameId: 6,
      length: FONT_NAME.length * 2,
      stringOffset: 0,
      storage: [...FONT_NAME].map((character) => character.charCodeAt(0)),
    }),
    post: listWords({ version: [3, 0], unusedMetrics: createZeros(14) }),
  };
}

function computeChecksum(words: number[]): number {
  return words.reduce(
    (sum, word, index) =>
      (sum + (index % 2 ? word & 0xffff : word << 16)) >>> 0,
    0,
  );
}

function encodeTag(tag: string): number[] {
  return [0, 2].map(
    (index) => (tag.charCodeAt(index) << 8) | tag.charCodeAt(index + 1),
  );
}

function assembleFont(checksumAdjustment: number): number[] {
  const tables = Object.entries(createTables(checksumAdjustment));
  const recordBytes = 16;
  const entrySelector = Math.floor(Math.log2(tables.length));
  const searchRange = recordBytes * 2 ** entrySelector;
  const rangeShift = recordBytes * tables.length - searchRange;
  const directory = [
    ...VERSION_1,
    tables.length,
    searchRange,
    entrySelector,
    rangeShift,
  ];
  const bodyOffset = directory.length * 2 + recordBytes * tables.length;
  const body: number[] = [];
  for (const [tag, words] of tables) {
    const record = listWords({
      tableTag: encodeTag(tag),
      checksum: splitLong(computeChecksum(words)),
      offset: splitLong(bodyOffset + body.length * 2),
      length: splitLong(words.length * 2),
    });
    directory.push(...record);
    body.push(...words, ...createZeros(words.length % 2));
  }
  return [...directory, ...body];
}

export function createFontFile(): Uint8Array {
  const words = assembleFont(FILE_CHECKSUM - computeChecksum(assembleFont(0)));
  return Uint8Array.from(words.flatMap((word) => [word >> 8, word & 0xff]));
}
