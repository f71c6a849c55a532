import { AppError } from '@/domain/base/errors';
import type { FoundPrinter, Printer } from '@/domain/sales/printer';
import { picked } from './chooser.web';
import { answered, chunksOf, pause } from './printer-protocol';
import type { Connection, ConnectOptions } from './printer-types';

// As much of Web Serial as is used. TypeScript's own library lacks it.
interface Port {
  writable: WritableStream<Uint8Array>;
  open(options: { baudRate: number }): Promise<void>;
  close(): Promise<void>;
  forget(): Promise<void>;
}

interface Serial {
  getPorts(): Promise<Port[]>;
  requestPort(): Promise<Port>;
}

export const { serial } = navigator as { serial?: Serial };

/** A serial link does not say when the printer is full, so it is fed no faster than it prints: 16 kB a second. */
const CHUNK = { bytes: 512, ms: 32 };
/** Closing throws away what the system has not sent yet. */
const DRAIN_MS = 1000;

/** A port has no name or id, so the printer's is the only one that the app keeps leave to use. */
async function choose(): Promise<Port | null> {
  const port = serial ? await picked(serial.requestPort()) : null;
  if (!port) return null;
  for (const other of (await serial?.getPorts()) ?? []) if (other !== port) await other.forget();
  return port;
}

export async function chooseSerial(): Promise<FoundPrinter | null> {
  return (await choose()) && { link: 'serial', id: '', name: '' };
}

export async function connectSerial({ slow }: Printer, { byTap }: ConnectOptions): Promise<Connection> {
  // A USB printer that is off is not listed.
  const port = (await serial?.getPorts())?.[0] ?? (byTap && (await choose()));
  if (!port) throw new AppError('printerUnreachable');
  // The speed matters only on a real serial cable, where these two are usual.
  const opening = port.open({ baudRate: slow ? 9600 : 115_200 });
  await answered(opening).catch((error: unknown) => {
    // A port that opens too late must not stay open, or it could never be opened again.
    opening.then(() => port.close()).catch(() => {});
    throw error;
  });
  const writer = port.writable.getWriter();
  return {
    async write(bytes) {
      for (const chunk of chunksOf(bytes, slow ? CHUNK.bytes / 4 : CHUNK.bytes))
        await Promise.all([answered(writer.write(chunk)), pause(CHUNK.ms)]);
    },
    async close(broken) {
      if (!broken) await pause(DRAIN_MS);
      await answered(broken ? writer.abort() : writer.close()).catch(() => {});
      writer.releaseLock();
      await answered(port.close()).catch(() => {});
    },
  };
}
