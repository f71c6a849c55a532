import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

/**
 * Puts the browser's text and barcode recognisers where the app looks for them.
 * @param {string} folder The folder that is served.
 */
export function copyOcrFiles(folder) {
  const worker = require.resolve('tesseract.js/dist/worker.min.js');
  const inCore = (/** @type {string} */ name) => createRequire(worker).resolve(`tesseract.js-core/${name}`);
  const files = [
    worker,
    `${worker}.LICENSE.txt`,
    inCore('LICENSE'),
    // A browser loads the fastest of these that it can run.
    ...['lstm', 'simd-lstm', 'relaxedsimd-lstm'].map((kind) => inCore(`tesseract-core-${kind}.wasm.js`)),
    require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
    require.resolve('@tesseract.js-data/hin/4.0.0_best_int/hin.traineddata.gz'),
    require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  ];
  for (const file of files) cpSync(file, path.join(folder, 'ocr', path.basename(file)));
}
