import { AppError } from '@/domain/base/errors';
import type { FoundPrinter, Printer } from '@/domain/sales/printer';
import { picked } from './chooser.web';
import { answered, chunksOf, inletAmong, PRINTER_SERVICES, WRITE_BYTES } from './printer-protocol';
import type { Connection, ConnectOptions } from './printer-types';

// As much of Web Bluetooth as is used. TypeScript's own library lacks it.
interface Characteristic {
  uuid: string;
  service: { uuid: string };
  properties: { write: boolean };
  writeValueWithResponse(bytes: BufferSource): Promise<void>;
}

interface Device {
  id: string;
  name?: string;
  gatt: {
    connect(): Promise<unknown>;
    disconnect(): void;
    getPrimaryServices(): Promise<{ getCharacteristics(): Promise<Characteristic[]> }[]>;
  };
}

interface Bluetooth {
  getAvailability(): Promise<boolean>;
  requestDevice(options: object): Promise<Device>;
  /** Only where the browser remembers a choice through a reload. */
  getDevices?(): Promise<Device[]>;
}

export const { bluetooth } = navigator as { bluetooth?: Bluetooth };

/** The printer that was picked since the page loaded. */
let chosen: Device | null = null;
/** Once the browser has lost sight of the printer, only its list of devices finds it again. */
let lost = false;

async function choose(name?: string): Promise<Device | null> {
  if (!bluetooth || !(await bluetooth.getAvailability())) throw new AppError('bluetoothMissing');
  // Many printers do not advertise their service, so the list cannot be narrowed to it.
  const which = name ? { filters: [{ name }] } : { acceptAllDevices: true };
  const device = await picked(bluetooth.requestDevice({ ...which, optionalServices: PRINTER_SERVICES }));
  if (!device) return null;
  if (chosen !== device) chosen?.gatt.disconnect();
  [chosen, lost] = [device, false];
  return device;
}

export async function chooseBluetooth(): Promise<FoundPrinter | null> {
  const device = await choose();
  return device && { link: 'bluetooth', id: device.id, name: device.name ?? '' };
}

async function remembered(id: string): Promise<Device | undefined> {
  if (lost) return undefined;
  return chosen ?? (await bluetooth?.getDevices?.())?.find((device) => device.id === id);
}

async function writableOf({ gatt }: Device) {
  // It rejects when the device has none of the printers' services.
  const services = (await picked(gatt.getPrimaryServices())) ?? [];
  const found: Characteristic[] = [];
  for (const service of services) found.push(...(await service.getCharacteristics()));
  return found
    .filter(({ properties }) => properties.write)
    .map((target) => ({ target, service: target.service.uuid, characteristic: target.uuid }));
}

export async function connectBluetooth(
  { id, name, slow }: Printer,
  { byTap }: ConnectOptions,
): Promise<Connection> {
  const device = (await remembered(id)) ?? (byTap && (await choose(name)));
  if (!device) throw new AppError('printerNeedsTap');
  try {
    await answered(device.gatt.connect());
    const { target } = inletAmong(await answered(writableOf(device)));
    chosen = device;
    return {
      async write(bytes) {
        for (const chunk of chunksOf(bytes, slow ? WRITE_BYTES.slow : WRITE_BYTES.usual))
          await answered(target.writeValueWithResponse(chunk));
      },
      // A sound link is kept, since Chrome loses sight of a device within minutes of leaving it.
      close: async (broken) => void (broken && device.gatt.disconnect()),
    };
  } catch (error) {
    device.gatt.disconnect();
    lost = error instanceof AppError && /no longer in range/.test(String(error.cause));
    throw lost ? new AppError('printerNeedsTap', { cause: error }) : error;
  }
}
