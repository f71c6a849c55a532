#!/usr/bin/env node
// The command of an installed package, which holds the app already built.
import { fileURLToPath } from 'node:url';

import { chosenPort } from './lib/port.mjs';
import { serveAndSay } from './lib/serve.mjs';

try {
  await serveAndSay(
    fileURLToPath(new URL('../dist/web', import.meta.url)),
    chosenPort(process.argv.slice(2), process.env),
  );
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
