import { readFile } from 'node:fs/promises';
import { initSync } from 'takumi-pdf/no-init';
import { renderPdf } from '@/device/print/render-pdf';
import { pdfFiles } from '../../scripts/lib/pdf-files.mjs';

const read = (name: string) => readFile(pdfFiles()[name]!);
let started: Promise<unknown> | undefined;

/** The PDF that the browser app makes of this page, from the same code and files, without a browser. */
export async function browserPdf(html: string): Promise<Buffer> {
  await (started ??= read('engine.wasm').then((module) => initSync({ module })));
  return Buffer.from(await renderPdf({ html, title: 'Test' }, read));
}
