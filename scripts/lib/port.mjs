import { parseArgs } from 'node:util';

/** Fixed, because the browser keeps a shop's data under the address that it was entered at. */
const defaultPort = 8417;

/**
 * The port from `--port`, else from PORT, else the default.
 *
 * @param {string[]} args
 * @param {Record<string, string | undefined>} env
 */
export function chosenPort(args, env) {
  const { values } = parseArgs({ args, options: { port: { type: 'string' } } });
  const text = values.port ?? (env.PORT || String(defaultPort));
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new Error(`The port must be a whole number up to 65535, not "${text}".`);
  }
  return Number(text);
}
