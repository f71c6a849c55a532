import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chosenPort } from '../../scripts/lib/port.mjs';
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
  let folder: string;
  let server: Awaited<ReturnType<typeof serve>>;

  beforeAll(async () => {
    folder = mkdtempSync(path.join(tmpdir(), 'paperless-serve-'));
    mkdirSync(path.join(folder, 'web'));
    for (const name of ['web/index.html', 'web/app.js', 'web/sqlite.wasm', 'outside.txt']) {
      writeFileSync(path.join(folder, name), name);
    }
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
