import { spawnSync } from 'node:child_process';

/** Expo's tools need nothing from the network, and report nothing. */
const quietExpo = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs a shell command with its output shown, and throws if it fails.
 *
 * @param {string} command
 * @param {Record<string, string>} [env]
 */
export function run(command, env = {}) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...quietExpo, ...env },
  });
  if (status !== 0) throw new Error(`"${command}" failed.`);
}
