// Decodes, scales and encodes off the main thread, as a phone's codecs do.
// It is served as it is, so it cannot be TypeScript.

// Each maps the unit square of the stored image onto the upright one.
const ORIENTATION_MATRICES = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, 1, 1, 0, 0, 0],
  6: [0, 1, -1, 0, 1, 0],
  7: [0, -1, -1, 0, 1, 1],
  8: [0, -1, 1, 0, 0, 1],
};

async function transcodeImage({
  source,
  maxSide,
  orientation,
  blurSigma,
  encoding,
}) {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const sides = [bitmap.width, bitmap.height].map((side) =>
    Math.max(1, Math.round(side * scale)),
  );
  const [width, height] = orientation >= 5 ? sides.reverse() : sides;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'high';
  context.scale(width, height);
  context.transform(...ORIENTATION_MATRICES[orientation]);
  context.drawImage(bitmap, 0, 0, 1, 1);
  if (blurSigma > 0) {
    // The blur fades out at the border, where the sharp copy shows through.
    context.filter = `blur(${blurSigma}px)`;
    context.drawImage(bitmap, 0, 0, 1, 1);
  }
  const blob = await canvas.convertToBlob({
    type: `image/${encoding.format}`,
    quality: encoding.quality / 100,
  });
  // Frees the pixels now instead of at the next garbage collection.
  bitmap.close();
  canvas.width = 0;
  return { blob, width, height };
}

addEventListener('message', ({ data, ports: [replyPort] }) => {
  transcodeImage(data).then(
    (result) => replyPort.postMessage(result),
    (error) => replyPort.postMessage({ errorMessage: error.message }),
  );
});
