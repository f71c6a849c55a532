// What the phone and the browser both know about Bluetooth LE printers.
import { AppError } from '@/domain/base/errors';

const fullUuid = (uuid: string) => (uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid);

/** Where ESC/POS printers take their bytes. Without a characteristic, it is the service's writable one. */
const INLETS = [
  { service: fullUuid('18f0'), characteristic: fullUuid('2af1') },
  { service: '49535343-fe7d-4ae5-8fa9-9fafd205e455', characteristic: '49535343-8841-43f4-a8d4-ecbe34729bb3' },
  { service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2', characteristic: null },
];

export const PRINTER_SERVICES = INLETS.map(({ service }) => service);

const isUuid = (uuid: string, full: string) => fullUuid(uuid.toLowerCase()) === full;

export const isPrinterService = (uuid: string) => PRINTER_SERVICES.some((known) => isUuid(uuid, known));

/** Which of a device's writable characteristics to print to. */
export function inletAmong<T extends { service: string; characteristic: string }>(writable: T[]): T {
  const [inlet] = INLETS.flatMap(({ service, characteristic }) =>
    writable.filter(
      (each) =>
        isUuid(each.service, service) && (!characteristic || isUuid(each.characteristic, characteristic)),
    ),
  );
  if (!inlet) throw new AppError('printerUnsuitable');
  return inlet;
}

/** Every link carries 20 bytes at a time. Most printers take 100, and more overruns some. */
export const WRITE_BYTES = { slow: 20, usual: 100 };

export function* chunksOf(bytes: Uint8Array, size: number): Generator<Uint8Array<ArrayBuffer>> {
  for (let at = 0; at < bytes.length; at += size) yield bytes.slice(at, at + size);
}

export const PATIENCE_MS = 10_000;

/** One exchange with the printer. iOS and browsers would wait for ever for one that is off. */
export function answered<T>(exchange: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const fail = (cause: unknown) => reject(new AppError('printerUnreachable', { cause }));
    const timer = setTimeout(() => fail(new Error('The printer did not answer')), PATIENCE_MS);
    exchange.finally(() => clearTimeout(timer)).then(resolve, fail);
  });
}

export const pause = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));
