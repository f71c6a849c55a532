import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { root } from './autolinking';

const PLATFORM = /\.(web|ios|android|native)$/;

test('every file that replaces another on some platform is type-checked against it', () => {
  const modules = readdirSync(path.join(root, 'src'), { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => `@/${file.replaceAll(path.sep, '/').replace(/\.tsx?$/, '')}`);
  const pairs = modules
    .map((twin) => [twin.replace(PLATFORM, ''), twin])
    .filter(([usual, twin]) => usual !== twin && modules.includes(usual));

  const listed = readFileSync(path.join(__dirname, 'twins.ts'), 'utf8')
    .split(/^ +Twin</m)
    .slice(1)
    .map((entry) => entry.match(/@\/[^']+/g));
  expect(listed.sort()).toEqual(pairs.sort());
});
