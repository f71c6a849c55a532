// Makes PDFs away from the screen's thread. Metro bundles it apart, so the engine is no part of the app's own script.
import startEngine from 'takumi-pdf/no-init';
import type { PdfDocument } from './pdf-document';
import { renderPdf } from './render-pdf';

async function read(name: string): Promise<ArrayBuffer> {
  // Where the build puts the engine and its fonts.
  const response = await fetch(`${process.env.EXPO_BASE_URL ?? ''}/pdf/${name}`);
  if (!response.ok) throw new Error(`${name} could not be loaded: ${response.status}`);
  return response.arrayBuffer();
}

const started = read('engine.wasm').then((bytes) => startEngine({ module_or_path: bytes }));

self.onmessage = async ({ data }: MessageEvent<PdfDocument>) => {
  try {
    await started;
    self.postMessage(await renderPdf(data, read));
  } catch (error) {
    self.postMessage(String(error));
  }
};
