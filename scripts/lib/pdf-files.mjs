import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';

const inPackages = (/** @type {string} */ file) => path.resolve('node_modules', file);

/**
 * The browser's PDF engine, its fonts and their licences: where each is installed, by the name it is served under.
 * @returns {Record<string, string>}
 */
export function pdfFiles() {
  /** @type {{ family: string, subset: string }[]} */
  const fonts = JSON.parse(readFileSync('src/device/print/pdf-fonts.json', 'utf8'));
  return Object.fromEntries([
    ['engine.wasm', inPackages('takumi-pdf/pkg/takumi_pdf_wasm_bg.wasm')],
    // The engine's package has no licence file.
    ['engine.LICENSE.txt', path.resolve('scripts/lib/takumi.LICENSE.txt')],
    ...fonts.flatMap(({ family, subset }) => [
      [`${family}.LICENSE.txt`, inPackages(`@fontsource/${family}/LICENSE`)],
      ...[400, 500, 700]
        .map((weight) => `${family}-${subset}-${weight}-normal.woff2`)
        .map((file) => [file, inPackages(`@fontsource/${family}/files/${file}`)]),
    ]),
  ]);
}

/** @param {string} folder The folder that is served. */
export function copyPdfFiles(folder) {
  for (const [name, file] of Object.entries(pdfFiles())) cpSync(file, path.join(folder, 'pdf', name));
}
