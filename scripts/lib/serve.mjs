import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

const host = '127.0.0.1';

/**
 * A file with its content's hash in its name never changes, so the browser need not ask about it again.
 * @param {import('node:http').ServerResponse} response
 * @param {string} address
 */
function setHeaders(response, address) {
  if (/[.-][\da-f]{32}\.\w+$/.test(address))
    response.setHeader('Cache-Control', 'max-age=31536000, immutable');
}

/**
 * Serves the built app on loopback. A path without an extension is a screen, and gets index.html.
 *
 * @param {string} folder
 * @param {number} port 0 takes any free port.
 */
export async function serve(folder, port) {
  // `dev` looks for each file as it is asked for, so a rebuild needs no restart.
  const files = sirv(folder, { single: true, etag: true, dev: true, brotli: true, gzip: true, setHeaders });
  const server = createServer(files);
  await once(server.listen(port, host), 'listening').catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. If Paperless Billing is already running, open http://${host}:${port}. ` +
        'Otherwise stop the other program, or choose a port with --port. ' +
        'The browser keeps separate data for each port.',
    );
  });
  const address = /** @type {import('node:net').AddressInfo} */ (server.address());
  return {
    url: `http://${host}:${address.port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/**
 * @param {string} folder
 * @param {number} port
 */
export async function serveAndSay(folder, port) {
  const { url } = await serve(folder, port);
  console.log(`\nPaperless Billing is at ${url}\nPress Ctrl+C to stop.`);
}
