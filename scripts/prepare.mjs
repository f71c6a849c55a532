// npm runs this before it packs the app or installs it from git, so that the package holds the built app.
import { buildWebIfChanged } from './lib/build.mjs';

const isFromGit = process.env._PACOTE_NO_PREPARE_;

if (isFromGit && process.env.npm_config_global) {
  console.error(
    'npm cannot build a package from git during a global install. ' +
      'Leave out -g, or run "npm pack" on the same URL and install the file that it makes.',
  );
  process.exitCode = 1;
} else if (process.env.npm_command !== 'ci') {
  // Tests and phone builds begin with `npm ci`, and build what they need themselves.
  await buildWebIfChanged();
}
