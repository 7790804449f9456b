const CHARACTER_WIDTH = 12;
const TEXT_HEIGHT = 20;
const LINE_PITCH = 28;
const HEADING_SCALE = 1.6;

/** Returns the axis-aligned bounds of `box` after rotation about the origin. */
function rotateBox([x, y, width, height], degrees) {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const centerX = x + width / 2;
  const centerY = y + height / 2;
  const rotatedWidth = width * cosine + height * Math.abs(sine);
  const rotatedHeight = width * Math.abs(sine) + height * cosine;
  return [
    centerX * cosine - centerY * sine - rotatedWidth / 2,
    centerX * sine + centerY * cosine - rotatedHeight / 2,
    rotatedWidth,
    rotatedHeight,
  ];
}

/**
 * Converts monospaced text to OCR blocks. Two or more spaces separate blocks
 * unless `joinsColumns` is set. A block that starts with "^" is a heading.
 */
export function layOutPage(
  text,
  { joinsColumns = false, rotationDegrees = 0 } = {},
) {
  const blockPattern = joinsColumns ? /\S.*/g : /\S+(?: \S+)*/g;
  let centerY = 0;
  return text.split('\n').flatMap((line) => {
    centerY += LINE_PITCH;
    return [...line.matchAll(blockPattern)].map(({ 0: blockText, index }) => {
      const height =
        TEXT_HEIGHT * (blockText.includes('^') ? HEADING_SCALE : 1);
      const box = [
        index * CHARACTER_WIDTH,
        centerY - height / 2,
        blockText.length * CHARACTER_WIDTH,
        height,
      ];
      return {
        text: blockText.replaceAll('^', ''),
        box: rotateBox(box, rotationDegrees),
      };
    });
  });
}
