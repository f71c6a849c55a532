#!/usr/bin/env node
// The command of an installed package, which holds the app already built.
import { fileURLToPath } from 'node:url';
import { chosenPort, usage } from './lib/port.mjs';
import { serveAndSay } from './lib/serve.mjs';

const args = process.argv.slice(2);
const app = fileURLToPath(new URL('../dist/web', import.meta.url));

try {
  if (args.includes('--help') || args.includes('-h')) console.log(usage);
  else await serveAndSay(app, chosenPort(args, process.env));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
