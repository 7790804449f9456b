import { PDFHexString, type PDFRef, PDFString } from 'pdf-lib/cjs';

import {
  ASCENT,
  createFontFile,
  DESCENT,
  FONT_NAME,
  GLYPH_BOX,
  GLYPH_ID,
  GLYPH_WIDTH,
} from './createFontFile';
import { createUnicodeMap, formatCode } from './createUnicodeMap';
import type { PdfWriter } from '../writing/PdfWriter';

const FIXED_PITCH_FLAG = 1;
const SYMBOLIC_FLAG = 4;

/** Draws every character of any script with the same blank glyph. */
export class InvisibleFont {
  private ref?: PDFRef;
  /** Codes count from 1 in order of first use. Code 0 means "undefined". */
  private readonly codes = new Map<string, number>();

  constructor(private readonly writer: PdfWriter) {}

  getRef(): PDFRef {
    this.ref ??= this.writer.context.nextRef();
    return this.ref;
  }

  encodeCharacters(characters: string[]): PDFHexString {
    const hexCodes = characters.map((character) => {
      const code = this.codes.get(character) ?? this.codes.size + 1;
      this.codes.set(character, code);
      return formatCode(code);
    });
    return PDFHexString.of(hexCodes.join(''));
  }

  /** Call it after the last page. It writes nothing if no page has text. */
  async writeFont(): Promise<void> {
    const { writer, ref, codes } = this;
    if (!ref) return;
    const unicodeMap = writer.context.stream(createUnicodeMap(codes));
    const font = writer.context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: FONT_NAME,
      Encoding: 'Identity-H',
      DescendantFonts: [await this.writeDescendantFont()],
      ToUnicode: await writer.writeObject(unicodeMap),
    });
    await writer.writeObject(font, ref);
  }

  private async writeDescendantFont(): Promise<PDFRef> {
    const { writer, codes } = this;
    const glyphIds = String.fromCharCode(0, GLYPH_ID).repeat(codes.size + 1);
    return writer.writeObject(
      writer.context.obj({
        Type: 'Font',
        Subtype: 'CIDFontType2',
        BaseFont: FONT_NAME,
        CIDSystemInfo: {
          Registry: PDFString.of('Adobe'),
          Ordering: PDFString.of('Identity'),
          Supplement: 0,
        },
        DW: GLYPH_WIDTH,
        CIDToGIDMap: await writer.writeObject(writer.context.stream(glyphIds)),
        FontDescriptor: await this.writeDescriptor(),
      }),
    );
  }

  private async writeDescriptor(): Promise<PDFRef> {
    const { writer } = this;
    const bytes = createFontFile();
    const fontFile = writer.context.stream(bytes, { Length1: bytes.length });
    return writer.writeObject(
      writer.context.obj({
        Type: 'FontDescriptor',
        FontName: FONT_NAME,
        Flags: FIXED_PITCH_FLAG | SYMBOLIC_FLAG,
        FontBBox: GLYPH_BOX,
        ItalicAngle: 0,
        Ascent: ASCENT,
        Descent: DESCENT,
        CapHeight: ASCENT,
        StemV: 0,
        FontFile2: await writer.writeObject(fontFile),
      }),
    );
  }
}
