// Decodes, scales and encodes off the main thread, as a phone's codecs do.
// It is served as it is, so it cannot be TypeScript.

async function transcodeImage({ source, maxSide, encoding }) {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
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
