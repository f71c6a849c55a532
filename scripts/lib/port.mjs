import { parseArgs } from 'node:util';

/** Fixed, because the browser keeps a shop's data under the address that it was entered at. */
const defaultPort = 8417;

export const usage =
  'Usage: paperless-billing [--port N]\n' +
  '       npm start [-- --port N]\n' +
  `Serves the app on 127.0.0.1, at port ${defaultPort} unless --port or PORT names another.`;

/** @param {string[]} args */
function portOption(args) {
  try {
    return parseArgs({ args, options: { port: { type: 'string' } } }).values.port;
  } catch (cause) {
    throw new Error(`"${args.join(' ')}" is not understood.\n${usage}`, { cause });
  }
}

/**
 * The port from `--port`, else from PORT, else the default.
 *
 * @param {string[]} args
 * @param {Record<string, string | undefined>} env
 */
export function chosenPort(args, env) {
  const text = portOption(args) ?? (env.PORT || String(defaultPort));
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new Error(`The port must be a whole number up to 65535, not "${text}".`);
  }
  return Number(text);
}
