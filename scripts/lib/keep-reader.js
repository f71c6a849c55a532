// Part of the service worker. The page fetches the text recogniser, in a cache named after its version. This serves it
// from there, and carries it through an update. The build puts `READER`, which is ocr/reader.json, above this line.
/* global READER */

const readerFiles = Object.keys(READER.sizes).map(
  (name) => new URL(`ocr/${READER.version}/${name}`, self.location.href).href,
);

async function fetchMissing() {
  const cache = await caches.open(READER.version);
  for (const url of readerFiles) if (!(await cache.match(url))) await cache.add(url);
}

async function dropOtherVersions() {
  for (const name of await caches.keys())
    if (name.startsWith('reader-') && name !== READER.version) await caches.delete(name);
}

// A first install does not wait for the recogniser. An update does, since it may take over where there is no network.
self.addEventListener('install', (event) => self.registration.active && event.waitUntil(fetchMissing()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherVersions()));
self.addEventListener('fetch', (event) => {
  if (readerFiles.includes(event.request.url))
    event.respondWith(caches.match(event.request.url).then((kept) => kept ?? fetch(event.request)));
});
