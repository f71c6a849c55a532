import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Ble, { BleScanMode, BleState, ConnectionPriority } from 'react-native-ble-manager';
import { whileOutsideApp } from '@/device/system/outside-app';
import { AppError } from '@/domain/base/errors';
import type { FoundPrinter, Printer, PrinterLink } from '@/domain/sales/printer';
import { answered, chunksOf, inletAmong, isPrinterService, pause, WRITE_BYTES } from './printer-protocol';
import type { Connection, ConnectOptions, Search } from './printer-types';

export const PRINTER_LINKS: PrinterLink[] = ['bluetooth'];

/** Where a refused permission can be given after all. */
export const openPhoneSettings: (() => void) | null = () => void Linking.openSettings().catch(console.warn);

const SEARCH_MS = 12_000;
const POLL_MS = 200;
/** What a write's own header takes of a packet. */
const ATT_HEADER_BYTES = 3;

const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
/** From Android 12 Bluetooth has permissions of its own. Before that, a search needs the location's. */
const asksForNearby = () => Platform.OS === 'android' && Platform.Version >= 31;

/** Searches for some seconds, or until the signal. Only this asks the owner for Bluetooth. */
export async function findPrinters(
  link: PrinterLink,
  { onFound, signal }: Search,
): Promise<FoundPrinter | null> {
  if (Platform.OS === 'android') await askAndroid();
  await switchedOn();
  const heard = new Map<string, FoundPrinter & { likely: boolean }>();
  const listening = Ble.onDiscoverPeripheral(({ id, name: known, advertising }) => {
    const name = advertising.localName || known;
    const likely = advertising.serviceUUIDs?.some(isPrinterService) ?? false;
    if (heard.has(id) || (!name && !likely)) return;
    heard.set(id, { link, id, name: name ?? '', likely });
    const listed = [...heard.values()].sort((a, b) => Number(b.likely) - Number(a.likely));
    onFound(listed.map(({ likely: _likely, ...printer }) => printer));
  });
  try {
    // Many printers do not advertise their service, so the scan cannot be narrowed to it.
    await answered(Ble.scan({ scanMode: BleScanMode.LowLatency }));
    for (let ms = 0; ms < SEARCH_MS && !signal.aborted; ms += POLL_MS) await pause(POLL_MS);
  } finally {
    listening.remove();
    await Ble.stopScan();
  }
  return null;
}

async function askAndroid() {
  const needed = asksForNearby() ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const answers = await whileOutsideApp(() => PermissionsAndroid.requestMultiple(needed));
  if (needed.some((name) => answers[name] !== 'granted')) throw new AppError('bluetoothRefused');
  // A refusal leaves it off, which is reported next.
  await whileOutsideApp(() => Ble.enableBluetooth()).catch(() => {});
}

const UNSETTLED = [BleState.Unknown, BleState.Resetting, BleState.TurningOn];

async function switchedOn() {
  // A second start would make iOS forget its devices, and Android listen twice.
  if (!(await Ble.isStarted())) {
    await Ble.start({ showAlert: false }).catch((cause: unknown) => {
      throw new AppError('bluetoothMissing', { cause });
    });
  }
  let state = await Ble.checkState();
  // iOS says "unknown" for a moment after the start, and for as long as its question is open.
  for (let ms = 0; ms < 60_000 && UNSETTLED.includes(state); ms += POLL_MS) {
    await pause(POLL_MS);
    state = await Ble.checkState();
  }
  if (state === BleState.Unauthorized) throw new AppError('bluetoothRefused');
  if (state === BleState.Unsupported) throw new AppError('bluetoothMissing');
  if (state !== BleState.On) throw new AppError('bluetoothOff');
}

export async function connect({ id, slow }: Printer, _options: ConnectOptions): Promise<Connection> {
  if (asksForNearby() && !(await PermissionsAndroid.check(BLUETOOTH_CONNECT)))
    throw new AppError('bluetoothRefused');
  await switchedOn();
  // This also withdraws an attempt that is still waiting, and frees the printer for another phone.
  const close = () => answered(Ble.disconnect(id)).catch(() => {});
  try {
    await answered(Ble.connect(id));
    const { characteristics = [] } = await answered(Ble.retrieveServices(id));
    const { service, characteristic } = inletAmong(characteristics.filter((each) => each.properties.Write));
    const size = slow ? WRITE_BYTES.slow : Math.min(WRITE_BYTES.usual, await roomInPacket(id));
    return {
      // The library can split a write itself, but on Android it then overlooks a part that fails.
      async write(bytes) {
        for (const chunk of chunksOf(bytes, size))
          await answered(Ble.write(id, service, characteristic, [...chunk], size));
      },
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}

/** iOS agrees on larger packets by itself. Android must ask for them, and for a quick link. */
async function roomInPacket(id: string): Promise<number> {
  if (Platform.OS === 'ios') return answered(Ble.getMaximumWriteValueLengthForWithoutResponse(id));
  await answered(Ble.requestConnectionPriority(id, ConnectionPriority.high));
  return answered(Ble.requestMTU(id, WRITE_BYTES.usual + ATT_HEADER_BYTES)).then(
    (mtu) => mtu - ATT_HEADER_BYTES,
    () => WRITE_BYTES.slow,
  );
}
