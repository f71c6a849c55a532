// The native half of react-native-ble-manager, after its BleManager.java and SwiftBleManager.swift, with a printer nearby.
import { Platform } from 'react-native';
import { phone } from './phone';

type Callback = (error?: string | null, result?: unknown) => void;

export const PRINTER = { id: '66:22:B3:01:02:03', name: 'MPT-II' };
export const EARBUDS = { id: '04:52:C7:0A:0B:0C', name: 'Airdopes' };

const onAndroid = () => Platform.OS === 'android';
const write = { Write: 'Write' };
// Both platforms give the standard UUIDs in their short form.
const CHARACTERISTICS = {
  [PRINTER.id]: [
    { service: '18f0', characteristic: '2af0', properties: { Notify: 'Notify' } },
    { service: '18f0', characteristic: '2af1', properties: write },
  ],
  [EARBUDS.id]: [{ service: 'fe2c', characteristic: '1234', properties: write }],
};

const listeners = new Set<(peripheral: object) => void>();

/** Android crashes the app at a call that lacks its permission. */
function needs(modern: string, before12?: string) {
  const permission = Number(Platform.Version) >= 31 ? modern : before12;
  if (onAndroid() && permission && !phone.bluetooth.granted.has(`android.permission.${permission}`))
    console.error(`SecurityException: Need ${permission}`);
}

function whenConnected(id: string, callback: Callback, result: () => unknown) {
  if (phone.bluetooth.connected === id) callback(null, result());
  else callback('Peripheral not connected');
}

export const nativeBleManager = {
  isStarted: (callback: Callback) => callback(null, phone.bluetooth.started),
  start(_options: object, callback: Callback) {
    if (!onAndroid()) phone.bluetooth.prompts++;
    Object.assign(phone.bluetooth, { started: true, settled: onAndroid() });
    callback();
  },
  checkState(callback: (state: string) => void) {
    const { started, settled, allowed, on } = phone.bluetooth;
    if (!onAndroid() && !started) return;
    phone.bluetooth.settled = true;
    if (!settled) return callback('unknown');
    callback(!onAndroid() && !allowed ? 'unauthorized' : on ? 'on' : 'off');
  },
  enableBluetooth(callback: Callback) {
    if (!onAndroid()) return callback('Not supported');
    needs('BLUETOOTH_CONNECT');
    phone.bluetooth.on = true;
    callback();
  },
  onDiscoverPeripheral(listener: (peripheral: object) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  scan(_options: object, callback: Callback) {
    needs('BLUETOOTH_SCAN', 'ACCESS_FINE_LOCATION');
    if (onAndroid() && !phone.bluetooth.on) return;
    phone.bluetooth.scanning = true;
    callback();
    const printer = { ...PRINTER, advertising: { serviceUUIDs: [onAndroid() ? '18f0' : '18F0'] } };
    const nearby = [
      { id: '7A:00:00:00:00:01', name: null, advertising: {} },
      { ...EARBUDS, advertising: {} },
      // Android reports a device each time that it is heard.
      ...(phone.printer.on ? [printer, printer] : []),
    ];
    for (const peripheral of nearby) listeners.forEach((listener) => listener(peripheral));
  },
  stopScan(callback: Callback) {
    phone.bluetooth.scanning = false;
    callback();
  },
  connect(id: string, _options: object, callback: Callback) {
    needs('BLUETOOTH_CONNECT');
    // iOS waits for ever for a device that is not there. Android gives up, but only after half a minute.
    if (id === PRINTER.id && !phone.printer.on) return;
    Object.assign(phone.bluetooth, { connected: id, mtu: onAndroid() ? 23 : phone.printer.mtu });
    callback();
  },
  disconnect(_id: string, _force: boolean, callback: Callback) {
    phone.bluetooth.connected = null;
    callback();
  },
  retrieveServices: (id: string, _services: string[], callback: Callback) =>
    whenConnected(id, callback, () => ({ id, characteristics: CHARACTERISTICS[id] })),
  requestConnectionPriority: (id: string, _priority: number, callback: Callback) =>
    onAndroid() ? whenConnected(id, callback, () => true) : callback('Not supported'),
  requestMTU: (id: string, mtu: number, callback: Callback) =>
    onAndroid()
      ? whenConnected(id, callback, () => (phone.bluetooth.mtu = Math.min(mtu, phone.printer.mtu)))
      : callback('Not supported'),
  getMaximumWriteValueLengthForWithoutResponse: (id: string, callback: Callback) =>
    onAndroid() ? callback('Not implemented') : whenConnected(id, callback, () => phone.bluetooth.mtu - 3),
  write(
    id: string,
    service: string,
    characteristic: string,
    data: number[],
    _most: number,
    callback: Callback,
  ) {
    const { printer, bluetooth } = phone;
    if (printer.received.length >= printer.outOfRangeAt) bluetooth.connected = null;
    if (`${service} ${characteristic}` !== '18f0 2af1')
      return callback(`Characteristic ${characteristic} not found.`);
    // A cheap printer takes no write that is longer than one packet.
    if (!Array.isArray(data) || data.length > bluetooth.mtu - 3) return callback('Error writing status=6');
    whenConnected(id, callback, () => void printer.received.push(...data));
  },
};

export const permissionsAndroid = {
  check: async (name: string) => phone.bluetooth.granted.has(name),
  async requestMultiple(names: string[]) {
    const { allowed, granted } = phone.bluetooth;
    if (names.some((name) => !granted.has(name))) phone.bluetooth.prompts++;
    if (allowed) names.forEach((name) => granted.add(name));
    return Object.fromEntries(names.map((name) => [name, allowed ? 'granted' : 'denied']));
  },
};
