import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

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

/**
 * Runs a shell command while other work goes on. Its output is kept, unless it is `shown`.
 *
 * @param {string} command
 * @param {{ env?: Record<string, string>, shown: boolean, lowPriority: boolean }} options
 */
export async function start(command, { env, shown, lowPriority }) {
  // os.setPriority would come too late: the shell has often started the program by then.
  const nice = lowPriority && process.platform !== 'win32' ? 'nice ' : '';
  const child = spawn(nice + command, {
    shell: true,
    stdio: shown ? 'inherit' : ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...quietExpo, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream?.setEncoding('utf8').on('data', (text) => (output += text));
  const [status] = await once(child, 'close');
  return { passed: status === 0, output: status === 0 ? output : `${output}"${command}" failed.\n` };
}
