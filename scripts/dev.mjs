import { cpSync } from 'node:fs';
import { main } from './lib/main.mjs';
import { copyOcrFiles } from './lib/ocr-files.mjs';
import { copyPdfFiles } from './lib/pdf-files.mjs';
import { run } from './lib/run.mjs';

const served = '.cache/public';

await main(() => {
  cpSync('public', served, { recursive: true });
  copyOcrFiles(served);
  copyPdfFiles(served);
  run(['expo start', ...process.argv.slice(2)].join(' '), {
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_FOLDER: served,
  });
});
