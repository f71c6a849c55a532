import { createCanvas } from '@napi-rs/canvas';
import { Platform } from 'react-native';
import type { FoundPrinter, Printer } from '@/domain/sales/printer';
import { EARBUDS, PRINTER } from '@test/fakes/bluetooth';
import { phone } from '@test/fakes/phone';
import { pngShades } from './png-shades';
import { connect, findPrinters } from './printer';

const printer: Printer = { ...PRINTER, link: 'bluetooth', roll: 'roll58', everyBill: false, slow: false };
const BYTES = Uint8Array.from({ length: 1000 }, (_, index) => index % 256);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

/** The result, or the error's code, once every wait is over. */
async function ended<T>(work: Promise<T>) {
  const result = work.catch((error) => error.code ?? error);
  await jest.advanceTimersByTimeAsync(30_000);
  return result;
}

function find() {
  let heard: FoundPrinter[] = [];
  const { signal } = new AbortController();
  return ended(findPrinters('bluetooth', { onFound: (all) => (heard = all), signal }).then(() => heard));
}

async function send(to = printer) {
  const connection = await connect(to, { byTap: true });
  await connection.write(BYTES).finally(connection.close);
}

describe.each(Platform.OS === 'android' ? [30, 34] : ['18.0'])('on version %s', (version) => {
  beforeEach(() => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version));

  test('a search asks once, lists each named device once with printers first, and stops', async () => {
    expect(await find()).toEqual([PRINTER, EARBUDS].map((device) => ({ ...device, link: 'bluetooth' })));
    await ended(send());
    expect(phone.bluetooth).toMatchObject({ prompts: 1, scanning: false, connected: null });
    expect([...phone.bluetooth.granted].some((name) => name.includes('LOCATION'))).toBe(version === 30);
  });

  test('a refusal is reported', async () => {
    phone.bluetooth.allowed = false;
    expect(await find()).toBe('bluetoothRefused');
  });

  test.each([23, 185])('every byte arrives in order, with packets of %i', async (mtu) => {
    await find();
    phone.printer.mtu = mtu;
    expect(await ended(send())).toBeUndefined();
    expect(phone.printer.received).toEqual([...BYTES]);
  });

  test.each([
    ['the printer is off', () => (phone.printer.on = false), 'printerUnreachable'],
    ['it goes out of range', () => (phone.printer.outOfRangeAt = 300), 'printerUnreachable'],
    ['Bluetooth is off', () => (phone.bluetooth.on = false), 'bluetoothOff'],
  ])('printing fails when %s, and asks nothing', async (_, arrange, code) => {
    await find();
    arrange();
    expect(await ended(send())).toBe(code);
    expect(phone.bluetooth).toMatchObject({ prompts: 1, connected: null });
  });

  test('a device that is no printer is let go', async () => {
    await find();
    expect(await ended(send({ ...printer, ...EARBUDS }))).toBe('printerUnsuitable');
    expect(phone.bluetooth.connected).toBeNull();
  });
});

test('a PNG from another encoder reads back as its green', () => {
  const canvas = createCanvas(120, 90);
  const context = canvas.getContext('2d');
  const wash = context.createRadialGradient(40, 30, 5, 60, 45, 80);
  ['white', 'navy', 'orange'].forEach((colour, index) => wash.addColorStop(index / 2, colour));
  context.fillStyle = wash;
  context.fillRect(0, 0, 120, 90);
  context.strokeRect(10.5, 20, 70, 50);
  const green = [...context.getImageData(0, 0, 120, 90).data].filter((_, at) => at % 4 === 1);
  const { levels, ...size } = pngShades(canvas.toBuffer('image/png'));
  expect({ ...size, levels: [...levels] }).toEqual({ width: 120, height: 90, levels: green });
});
