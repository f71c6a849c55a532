// Takes the place of Node's modules. A test may read the files in test/cases and test/formats, and is not run if it asks for more.
import { Buffer } from './buffer';
import { NeedsNode } from './host';

function readFileSync(path: string, encoding?: string) {
  const content = globalThis.testCases[path.replace(/^.*?\b(cases|formats)\//, 'test/$1/')];
  if (content === undefined) throw new NeedsNode(`the file ${path}`);
  const bytes = Buffer.from(content, 'base64');
  return encoding ? bytes.toString(encoding) : bytes;
}

const provided = { __esModule: true, readFileSync, join: (...parts) => parts.join('/') };

module.exports = new Proxy(provided, {
  get: (known, name) =>
    known[name] ??
    function () {
      throw new NeedsNode(`Node's ${String(name)}`);
    },
});
