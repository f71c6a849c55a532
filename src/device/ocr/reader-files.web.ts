// Fetches the text recogniser into a cache, from which the service worker serves it (scripts/lib/keep-reader.js).
import { useEffect, useSyncExternalStore } from 'react';
import type { ReaderFiles } from './reader-types';
import { RECOGNITION_FILES } from './recognition-files.web';

let status: ReaderFiles | null = null;
let fetching: Promise<string> | undefined;
const listeners = new Set<() => void>();

function report(next: ReaderFiles) {
  status = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function look() {
  const listing = await fetch(`${RECOGNITION_FILES}/reader.json`);
  const { version, sizes } = (await listing.json()) as { version: string; sizes: Record<string, number> };
  const [folder, cache] = [`${RECOGNITION_FILES}/${version}`, await caches.open(version)];
  const missing = [];
  let [bytes, kept] = [0, 0];
  for (const [name, size] of Object.entries(sizes)) {
    bytes += size;
    if (await cache.match(`${folder}/${name}`)) kept += size;
    else missing.push({ url: `${folder}/${name}`, size });
  }
  return { folder, cache, missing, bytes, kept };
}

async function refresh() {
  if (status?.state === 'kept') return;
  const { bytes, kept } = await look();
  if (status?.state !== 'fetching')
    report({ state: kept < bytes ? 'missing' : 'kept', bytes, share: kept / bytes });
}

async function download(url: string, size: number, onBytes: (count: number) => void): Promise<Response> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} could not be loaded: ${response.status}`);
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(piece, next) {
      onBytes(piece.length);
      next.enqueue(piece);
    },
  });
  const file = await new Response(response.body?.pipeThrough(counter)).blob();
  // A public wifi answers with its sign-in page, which would then be kept for good.
  if (file.size !== size) throw new Error(`${url} has ${file.size} bytes in place of ${size}`);
  return new Response(file, { headers: { 'Content-Type': response.headers.get('Content-Type') ?? '' } });
}

async function fetchMissing(): Promise<string> {
  const { folder, cache, missing, bytes, kept } = await look();
  let here = kept;
  function count(more: number) {
    here += more;
    const share = Math.floor((100 * here) / bytes) / 100;
    if (status?.state !== 'fetching' || share !== status.share) report({ state: 'fetching', bytes, share });
  }
  try {
    if (missing.length > 0) count(0);
    for (const { url, size } of missing) await cache.put(url, await download(url, size, count));
  } catch (error) {
    report({ state: 'missing', bytes, share: 0 });
    throw error;
  }
  report({ state: 'kept', bytes, share: 1 });
  return folder;
}

/** Gives the recogniser's folder once all of it is kept. After a failure, it goes on from the file that failed. */
export function fetchReaderFiles(): Promise<string> {
  fetching ??= fetchMissing().catch((error: unknown) => {
    fetching = undefined;
    throw error;
  });
  return fetching;
}

export function preloadRecogniser(): void {
  // A failure is only logged here: reading a photo tries again, and reports it to the owner.
  fetchReaderFiles().catch(console.warn);
}

/** Null until it is known. */
export function useReaderFiles(): ReaderFiles | null {
  useEffect(() => void refresh().catch(console.warn), []);
  return useSyncExternalStore(subscribe, () => status);
}
