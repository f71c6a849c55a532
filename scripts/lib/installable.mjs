import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/**
 * @param {string} html
 * @param {string} basePath Blank, or like `/billing`.
 */
export function withManifest(html, basePath) {
  const links = [
    `<link rel="manifest" href="${basePath}/manifest.webmanifest" />`,
    `<link rel="apple-touch-icon" href="${basePath}/icon-192.png" />`,
  ];
  return html.replace('</head>', `${links.join('')}</head>`);
}

/**
 * Adds the service worker that keeps the build for use without a network. The text recogniser is most of its size, and
 * is kept apart, so that the app need not wait for it.
 *
 * @param {string} folder
 */
export async function keepOffline(folder) {
  const { generateSW } = await import('workbox-build');
  const reader = readFileSync(path.join(folder, 'ocr/reader.json'), 'utf8');
  // A browser may take an imported script from its cache, so the name changes with the recogniser.
  const keeper = `keep-${JSON.parse(reader).version}.js`;
  writeFileSync(
    path.join(folder, keeper),
    `const READER = ${reader};\n${readFileSync('scripts/lib/keep-reader.js', 'utf8')}`,
  );
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out any folder named node_modules, which is where SQLite is put.
    globIgnores: ['metadata.json', '{_expo,assets,pdf}/**/*.{br,gz}', 'ocr/reader-*/**', 'keep-reader-*.js'],
    importScripts: [keeper],
    maximumFileSizeToCacheInBytes: 20 * 2 ** 20,
    swDest: path.join(folder, 'service-worker.js'),
    navigateFallback: 'index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  // Static hosts answer an address that is no file, such as a screen's, with this page.
  copyFileSync(path.join(folder, 'index.html'), path.join(folder, '404.html'));
  // Without this, GitHub Pages leaves out _expo, which holds the bundle.
  writeFileSync(path.join(folder, '.nojekyll'), '');
}
