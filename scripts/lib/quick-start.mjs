// What makes a first visit quick on a slow network.
import { readdirSync, readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const AT_START = /\/(entry-|worker-|wa-sqlite\.)[^/]+$/;

/** @param {string} folder */
const addressesIn = (folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(
    (file) => `/${file.replaceAll(path.sep, '/')}`,
  );

/**
 * The addresses of SQLite's WebAssembly and of its worker, which is the one that names it.
 * @param {string} folder
 */
export function sqliteFiles(folder) {
  const all = addressesIn(folder);
  const wasm = all.find((file) => /\/wa-sqlite\.\w+\.wasm$/.test(file));
  const namesIt = (/** @type {string} */ file) =>
    readFileSync(path.join(folder, file), 'utf8').includes(`${wasm}`);
  const worker = all.filter((file) => /\/worker-\w+\.js$/.test(file)).find(namesIt);
  if (!wasm || !worker) throw new Error("The build lacks SQLite's worker or its WebAssembly.");
  return { worker, wasm };
}

/**
 * Fetches SQLite beside the script, which would ask for its two files one after the other. A worker is not given what
 * its page has preloaded, but finds what was prefetched in the browser's cache.
 *
 * @param {string} html
 * @param {string} folder
 * @param {string} basePath
 */
export function withSqlitePrefetched(html, folder, basePath) {
  const links = Object.values(sqliteFiles(folder)).map(
    (file) => `<link rel="prefetch" href="${basePath}${file}" />`,
  );
  return html.replace('</body>', `${links.join('')}</body>`);
}

/**
 * Writes a .br and a .gz beside each script and each WebAssembly file, for servers that send those instead.
 * @param {string} folder
 */
export async function precompress(folder) {
  const files = addressesIn(folder).filter((file) => /^\/(_expo|assets|pdf)\/.*\.(js|wasm)$/.test(file));
  await Promise.all(
    files.map(async (address) => {
      const file = path.join(folder, address);
      const bytes = await readFile(file);
      // The best quality takes seconds for each megabyte, so it is kept for what the first screen waits for.
      const quality = AT_START.test(address) ? 11 : 7;
      const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
    }),
  );
}
