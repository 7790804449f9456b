import {
  concatTransformationMatrix,
  drawObject,
  type PDFRef,
  popGraphicsState,
  pushGraphicsState,
} from 'pdf-lib/cjs';

import { getDisplayedSize } from '@/imaging/domain/rotation';

import type { PageSetup } from '../../types';
import { computePageLayout } from '../pageLayout';
import type { EmbeddableJpeg } from './extractJpeg';
import type { ImagePage } from './loadImagePage';
import { computeImageMatrix } from './orientation';
import {
  createTextOperators,
  TEXT_FONT_NAME,
} from '../text-layer/createTextOperators';
import type { InvisibleFont } from '../text-layer/InvisibleFont';
import type { PdfWriter } from '../writing/PdfWriter';
import { roundNumbers } from '../writing/roundNumbers';

const IMAGE_NAME = 'Image';
const DEVICE_COLOR_SPACES: Record<number, string> = {
  1: 'DeviceGray',
  3: 'DeviceRGB',
  4: 'DeviceCMYK',
};
const INVERTED_CMYK_DECODE = [1, 0, 1, 0, 1, 0, 1, 0];

/** PDF readers ignore a profile inside the JPEG, so it gets its own stream. */
async function writeColorSpace(writer: PdfWriter, jpeg: EmbeddableJpeg) {
  const deviceColorSpace = DEVICE_COLOR_SPACES[jpeg.componentCount];
  if (jpeg.iccProfileChunks.length === 0) return deviceColorSpace;
  const dict = writer.context.obj({
    N: jpeg.componentCount,
    Alternate: deviceColorSpace,
  });
  return ['ICCBased', await writer.writeStream(dict, jpeg.iccProfileChunks)];
}

async function writeImage(
  writer: PdfWriter,
  jpeg: EmbeddableJpeg,
): Promise<PDFRef> {
  const dict = writer.context.obj({
    Type: 'XObject',
    Subtype: 'Image',
    Width: jpeg.width,
    Height: jpeg.height,
    BitsPerComponent: 8,
    ColorSpace: await writeColorSpace(writer, jpeg),
    Decode: jpeg.isInverted ? INVERTED_CMYK_DECODE : undefined,
    Filter: 'DCTDecode',
  });
  return writer.writeStream(dict, jpeg.chunks);
}

export async function writeImagePage(
  writer: PdfWriter,
  font: InvisibleFont,
  { jpeg, orientation, text }: ImagePage,
  setup: PageSetup,
): Promise<void> {
  const { context } = writer;
  const { page, image } = computePageLayout(
    getDisplayedSize(jpeg, orientation),
    setup,
  );
  const matrix = computeImageMatrix(orientation, image);
  const textOperators = text ? createTextOperators(text, image, font) : [];
  const operators = [
    pushGraphicsState(),
    concatTransformationMatrix(...roundNumbers(matrix)),
    drawObject(IMAGE_NAME),
    popGraphicsState(),
    ...textOperators,
  ];
  await writer.writePage(
    context.obj({
      MediaBox: roundNumbers([0, 0, page.width, page.height]),
      Contents: await writer.writeObject(context.stream(operators.join('\n'))),
      Resources: {
        XObject: { [IMAGE_NAME]: await writeImage(writer, jpeg) },
        Font:
          textOperators.length > 0
            ? { [TEXT_FONT_NAME]: font.getRef() }
            : undefined,
      },
    }),
  );
}
