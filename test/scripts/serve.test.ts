import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chosenPort } from '../../scripts/lib/port.mjs';
import { precompress } from '../../scripts/lib/quick-start.mjs';
import { serve } from '../../scripts/lib/serve.mjs';

describe('the port', () => {
  test('is fixed unless one is chosen, since the browser ties data to it', () => {
    expect(chosenPort([], {})).toBe(8417);
  });

  test('comes from --port before PORT', () => {
    expect(chosenPort([], { PORT: '5000' })).toBe(5000);
    expect(chosenPort(['--port', '6001'], { PORT: '5000' })).toBe(6001);
  });

  test.each(['9000', '--prot', '--port'])('given as "%s" brings the usage', (argument) => {
    expect(() => chosenPort([argument], {})).toThrow('npm start [-- --port N]');
  });

  test.each(['http', '80.5', '65536', ''])('cannot be "%s"', (port) => {
    expect(() => chosenPort(['--port', port], {})).toThrow('must be a whole number');
  });
});

describe('the server', () => {
  const HASHED = `/_expo/entry-${'0a'.repeat(16)}.js`;
  let folder: string;
  let server: Awaited<ReturnType<typeof serve>>;

  beforeAll(async () => {
    folder = mkdtempSync(path.join(tmpdir(), 'paperless-serve-'));
    mkdirSync(path.join(folder, 'web'));
    for (const name of ['web/index.html', 'web/app.js', 'web/sqlite.wasm', 'outside.txt']) {
      writeFileSync(path.join(folder, name), name);
    }
    mkdirSync(path.join(folder, 'web/_expo'));
    writeFileSync(path.join(folder, 'web', HASHED), 'bill();'.repeat(100));
    await precompress(path.join(folder, 'web'));
    server = await serve(path.join(folder, 'web'), 0);
  });

  afterAll(() => {
    server.close();
    rmSync(folder, { recursive: true });
  });

  const get = (address: string) => fetch(server.url + address);

  test("answers a screen's address with the app", async () => {
    expect(await (await get('/bills/42')).text()).toBe('web/index.html');
  });

  test.each([
    ['/app.js', 'text/javascript'],
    ['/sqlite.wasm', 'application/wasm'],
  ])('serves %s as %s', async (address, type) => {
    expect((await get(address)).headers.get('content-type')).toBe(type);
  });

  test.each(['br', 'gzip'])('sends a script as %s to a browser that takes it', async (encoding) => {
    const response = await fetch(server.url + HASHED, { headers: { 'accept-encoding': encoding } });
    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(await response.text()).toBe('bill();'.repeat(100));
  });

  test('lets the browser keep only the files that are named by their content', async () => {
    expect((await get(HASHED)).headers.get('cache-control')).toContain('immutable');
    expect((await get('/')).headers.get('cache-control')).toBe('no-cache');
  });

  test('does not answer for a missing file with the app', async () => {
    expect((await get('/missing.js')).status).toBe(404);
  });

  test('serves nothing from outside its folder', async () => {
    expect(await (await get('/..%2Foutside.txt')).text()).not.toBe('outside.txt');
  });

  test('says when its port is taken', async () => {
    const { port } = new URL(server.url);
    await expect(serve(folder, Number(port))).rejects.toThrow(`Port ${port} is in use`);
  });
});
