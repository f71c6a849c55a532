// Runs the iOS project, and fails if it did not reach every place where iOS differs from Android.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { iosDifferences, linesNotRun } from './lib/ios.js';
import { main } from './lib/main.mjs';
import { run } from './lib/run.mjs';

const folder = '.cache/ios-coverage';

await main(() => {
  const differences = iosDifferences('.');
  const watched = differences.map(
    ({ file }) => `--collectCoverageFrom "${file.replace(/[()[\]]/g, '[$&]')}"`,
  );
  const coverageOptions = `--coverage --coverageReporters json --coverageDirectory ${folder} ${watched.join(' ')}`;
  run(`jest --selectProjects ios ${coverageOptions} ${process.argv.slice(2).join(' ')}`);

  const coverage = JSON.parse(readFileSync(`${folder}/coverage-final.json`, 'utf8'));
  const missed = differences.flatMap(({ file, lines }) => {
    const ofFile = coverage[path.resolve(file)];
    return ofFile ? linesNotRun(lines, ofFile).map((line) => `${file}:${line}`) : [file];
  });
  if (missed.length > 0) {
    throw new Error(
      `iOS differs from Android here, but no test reached it as iOS:\n${missed.join('\n')}\n` +
        'Test it in src/device, or write @ios in a comment of the screen test that reaches it.',
    );
  }
  console.log(`The tests reached what differs on iOS, in ${differences.length} files.`);
});
