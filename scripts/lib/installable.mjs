import { copyFileSync, writeFileSync } from 'node:fs';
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
 * Adds the service worker that keeps every file of the build, the recognisers and the PDF engine too, for use without a network.
 *
 * @param {string} folder
 */
export async function keepOffline(folder) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out any folder named node_modules, which is where SQLite is put.
    globIgnores: ['metadata.json', '**/LICENSE', '{_expo,assets,pdf}/**/*.{br,gz}'],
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
