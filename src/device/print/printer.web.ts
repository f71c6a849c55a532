import type { FoundPrinter, Printer, PrinterLink } from '@/domain/sales/printer';
import { bluetooth, chooseBluetooth, connectBluetooth } from './bluetooth.web';
import type { Connection, ConnectOptions, Search } from './printer-types';
import { chooseSerial, connectSerial, serial } from './serial.web';

export const PRINTER_LINKS: PrinterLink[] = [
  ...(bluetooth ? ['bluetooth' as const] : []),
  ...(serial ? ['serial' as const] : []),
];

export const openPhoneSettings = null;

/** Opens the browser's own list of devices, and resolves with the owner's choice. */
export function findPrinters(link: PrinterLink, _search: Search): Promise<FoundPrinter | null> {
  return link === 'serial' ? chooseSerial() : chooseBluetooth();
}

export function connect(printer: Printer, options: ConnectOptions): Promise<Connection> {
  return printer.link === 'serial' ? connectSerial(printer, options) : connectBluetooth(printer, options);
}
