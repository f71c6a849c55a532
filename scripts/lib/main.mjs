import { ensureInstalled } from './install.mjs';

/**
 * Installs what is missing and runs a command, which ends with a plain message if it fails.
 * The command has to `import()` whatever needs a package, since a fresh clone has none at first.
 *
 * @param {() => void | Promise<void>} command
 */
export async function main(command) {
  try {
    ensureInstalled();
    await command();
  } catch (error) {
    console.error(`\n${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
