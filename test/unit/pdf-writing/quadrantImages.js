import sharp from 'sharp';

const COLORS = {
  red: [220, 30, 30],
  green: [30, 170, 60],
  blue: [40, 60, 180],
  yellow: [240, 230, 40],
  white: [255, 255, 255],
  black: [0, 0, 0],
};
const QUADRANT_CENTERS = [
  [0.25, 0.25],
  [0.75, 0.25],
  [0.75, 0.75],
  [0.25, 0.75],
];

/** Clockwise from the top left. */
export const QUADRANT_COLORS = ['red', 'green', 'blue', 'yellow'];

/** A 64 × 32 sharp image with the colors of `QUADRANT_COLORS`. */
export function createQuadrantImage() {
  const { red, green, blue, yellow } = COLORS;
  const pixels = Buffer.from([red, green, yellow, blue].flat());
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(
    64,
    32,
    { fit: 'fill', kernel: 'nearest' },
  );
}

export function getColorDistance(first, second) {
  return Math.hypot(...first.map((value, index) => value - second[index]));
}

export function getColorName(pixel) {
  return Object.keys(COLORS).find(
    (name) => getColorDistance(COLORS[name], pixel) < 60,
  );
}

export function listQuadrantColors({ getPixel }) {
  return QUADRANT_CENTERS.map(([x, y]) => getColorName(getPixel(x, y)));
}

/** Decodes with libvips, which is the reference for EXIF orientation. */
export async function decodeDisplayedImage(input, rotation = 0) {
  const upright = await sharp(input).autoOrient().png().toBuffer();
  const { data, info } = await sharp(upright)
    .rotate(rotation)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  function getPixel(x, y) {
    const offset = (y * height * width + x * width) * channels;
    return [...data.subarray(offset, offset + 3)];
  }
  return { width, height, getPixel };
}
