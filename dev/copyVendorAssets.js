// Copies the engines that the browser services load, so that no CDN is used.
const { cpSync } = require('node:fs');
const { basename, join } = require('node:path');

const VENDOR_ASSETS = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  '@hyzyla/pdfium/dist/pdfium.wasm',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

for (const assetPath of VENDOR_ASSETS) {
  cpSync(
    join(__dirname, '../node_modules', assetPath),
    join(__dirname, 'public/vendor', basename(assetPath)),
  );
}
