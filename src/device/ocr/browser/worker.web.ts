// Reads photos away from the screen's thread. Both libraries are told where their files are, or they would use a CDN.
import type * as Onnx from 'onnxruntime-web';
import { createWorker, OEM, type Worker as Tesseract } from 'tesseract.js';
import { hindiReader } from './hindi.web';
import type { Answer, Request } from './messages';
import { newContext, startPaddle } from './paddle.web';
import { readPhoto, type Models } from './read-photo.web';

declare function importScripts(url: string): void;
declare const ort: typeof Onnx;

/** Silences Tesseract's diagnostics, which would otherwise be logged as errors. */
const QUIET = 'debug_file /dev/null';

const startTesseract = (folder: string) =>
  new Promise<Tesseract>((resolve, reject) => {
    const options = {
      workerPath: `${folder}/tesseract-worker.js`,
      workerBlobURL: false,
      corePath: `${folder}/tesseract-core.js`,
      langPath: folder,
      gzip: false,
      cacheMethod: 'none',
      // A language that fails to load is reported only here.
      errorHandler: reject,
    };
    createWorker('hin', OEM.LSTM_ONLY, options, QUIET).then(resolve, reject);
  });

async function startModels(folder: string): Promise<Models> {
  // ONNX Runtime's own script, since it loads its other half with an import() that Metro cannot bundle.
  importScripts(`${folder}/onnx.js`);
  ort.env.wasm.wasmPaths = { mjs: `${folder}/onnx-wasm.js`, wasm: `${folder}/onnx.wasm` };
  // More threads need headers that a static host does not send.
  ort.env.wasm.numThreads = 1;
  const file = (name: string) => fetch(`${folder}/${name}`);
  const files = {
    finder: await (await file('finder.onnx')).arrayBuffer(),
    reader: await (await file('reader.onnx')).arrayBuffer(),
    alphabet: await (await file('alphabet.txt')).text(),
  };
  const [paddle, tesseract] = await Promise.all([startPaddle(ort, files), startTesseract(folder)]);
  return { paddle, readHindi: hindiReader(tesseract) };
}

let models: Models | undefined;
const answer = (message: Answer) => self.postMessage(message);

self.onmessage = async ({ data: { folder, photo, kind } }: MessageEvent<Request>) => {
  try {
    models ??= await startModels(folder);
    const context = newContext(photo.width, photo.height);
    context.drawImage(photo, 0, 0);
    photo.close();
    answer({ lines: await readPhoto(models, context.canvas, kind, (share) => answer({ share })) });
  } catch (error) {
    answer({ failure: String(error) });
  }
};
