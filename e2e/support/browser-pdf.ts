import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { initSync } from 'takumi-pdf/no-init';
import { renderPdf } from '@/device/print/render-pdf';
import { pdfFiles } from '../../scripts/lib/pdf-files.mjs';

/** The PDF that the browser app makes of this page, from the same code and files, without a browser. */
export async function browserPdf(html: string): Promise<Buffer> {
  const files = pdfFiles();
  initSync({ module: readFileSync(files['engine.wasm']) });
  return Buffer.from(await renderPdf({ html, title: 'Test' }, (font) => readFile(files[font])));
}
