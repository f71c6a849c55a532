import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from '@playwright/test';
import { App } from '../support/app';
import { watchForeignRequests } from '../support/foreign-requests';

// These provoke what the shared fixture forbids, so they use Playwright's own.

let elsewhere: string;
let received: string[];
const server = createServer((request, response) => {
  received.push(request.url!);
  response.setHeader('content-type', 'text/html').end('<link rel="icon" href="data:,">');
});

test.beforeEach(async () => {
  received = [];
  await once(server.listen(0, '127.0.0.1'), 'listening');
  elsewhere = `http://127.0.0.1:${server.address().port}`;
});

test.afterEach(async () => {
  server.close().closeAllConnections();
  await once(server, 'close');
});

test('the page cannot contact another origin', async ({ page }) => {
  await new App(page).firstRun();
  const outcomes = await page.evaluate(
    (url) =>
      Promise.allSettled([
        fetch(`${url}/fetch`, { mode: 'no-cors' }),
        Object.assign(new Image(), { src: `${url}/image` }).decode(),
      ]).then((results) => results.map(({ status }) => status)),
    elsewhere,
  );
  expect({ outcomes, received }).toEqual({ outcomes: ['rejected', 'rejected'], received: [] });
});

test('the watch on every browser test sees a worker’s requests too', async ({ context, page, baseURL }) => {
  const foreign = watchForeignRequests(context, baseURL!);
  await page.goto(elsewhere);
  await page.evaluate((url) => {
    new Worker(URL.createObjectURL(new Blob([`fetch('${url}/from-worker')`])));
  }, elsewhere);
  await expect.poll(() => foreign).toContain(`${elsewhere}/from-worker`);
});

test('once loaded, the app makes a bill with no network', async ({ context, page }) => {
  const app = new App(page);
  await app.firstRun({ name: 'Tea Corner' });
  await context.setOffline(true);
  await app.addProducts({ name: 'Masala Tea', price: '15' });
  await app.bill('Masala Tea');
  await app.sees('0001', '₹15.00');
});
