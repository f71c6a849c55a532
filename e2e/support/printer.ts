import { writeFileSync } from 'node:fs';
import type { CDPSession, Page } from '@playwright/test';
import { pngOf, printedSlips, type Paper } from '@test/support/escpos';
import { expect, test } from './test';

const address = '66:22:B3:01:02:03';
const uuid = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;
/** Bluetooth's own code for a device that does not answer. */
const PAGE_TIMEOUT = 4;

export class TestPrinter {
  on = true;
  /** How often the browser has listed its devices. */
  choices = 0;
  received: Buffer[] = [];
  private taken = 0;

  slips = () => printedSlips(Buffer.concat(this.received));

  /** Waits for the next slip, and saves its picture among the test's results. */
  async nextSlip(name: string): Promise<Paper> {
    await expect.poll(() => this.slips().length, { timeout: 120_000 }).toBeGreaterThan(this.taken);
    const paper = this.slips()[this.taken++];
    writeFileSync(test.info().outputPath(`${name}.png`), pngOf(paper));
    return paper;
  }
}

/** Chromium's emulated LE device, which the owner picks whenever the browser lists devices. */
export async function bluetoothPrinter(page: Page) {
  const printer = new TestPrinter();
  const radio: CDPSession = await page.context().browser()!.newBrowserCDPSession();
  const answer: CDPSession['send'] = (...call) => radio.send(...call).catch(() => undefined);
  // The emulation is the whole browser's, so it must end before the next test.
  page.once('close', () => void answer('BluetoothEmulation.disable'));
  // A reload breaks it, so it must be started afresh.
  async function emulate() {
    await answer('BluetoothEmulation.disable');
    await radio.send('BluetoothEmulation.enable', { state: 'powered-on', leSupported: true });
    await radio.send('BluetoothEmulation.simulatePreconnectedPeripheral', {
      address,
      name: 'MPT-II',
      manufacturerData: [],
      knownServiceUuids: [uuid('18f0')],
    });
    await switchOn();
  }
  // The emulator forgets a device's services when its link drops.
  async function switchOn() {
    const { serviceId } = await radio.send('BluetoothEmulation.addService', {
      address,
      serviceUuid: uuid('18f0'),
    });
    await radio.send('BluetoothEmulation.addCharacteristic', {
      serviceId,
      characteristicUuid: uuid('2af1'),
      properties: { write: true },
    });
    printer.on = true;
  }
  await emulate();
  radio.on('BluetoothEmulation.gattOperationReceived', ({ type }) =>
    answer('BluetoothEmulation.simulateGATTOperationResponse', {
      address,
      type,
      code: printer.on ? 0 : PAGE_TIMEOUT,
    }),
  );
  radio.on('BluetoothEmulation.characteristicOperationReceived', ({ characteristicId, type, data }) => {
    printer.received.push(Buffer.from(data!, 'base64'));
    void answer('BluetoothEmulation.simulateCharacteristicOperationResponse', {
      characteristicId,
      type,
      code: 0,
    });
  });

  const tab = await page.context().newCDPSession(page);
  await tab.send('DeviceAccess.enable');
  const answered = new Set<string>();
  tab.on('DeviceAccess.deviceRequestPrompted', async ({ id, devices: [device] }) => {
    if (!device || answered.has(id)) return;
    printer.choices = answered.add(id).size;
    await tab.send('DeviceAccess.selectPrompt', { id, deviceId: device.id });
  });

  async function switchOff() {
    printer.on = false;
    await radio.send('BluetoothEmulation.simulateGATTDisconnection', { address });
  }
  return Object.assign(printer, { emulate, switchOn, switchOff });
}

/** Chromium emulates no serial port, so this stands in for Web Serial. Leave to use it outlasts a reload. */
export async function serialPrinter(page: Page) {
  const printer = new TestPrinter();
  await page.exposeFunction('printerIsOn', () => printer.on);
  await page.exposeFunction('printerChosen', () => printer.choices++);
  await page.exposeFunction('printerTakes', (bytes: number[]) => printer.received.push(Buffer.from(bytes)));
  await page.addInitScript(() => {
    const port = {
      writable: null as WritableStream | null,
      async open() {
        if (port.writable) throw new DOMException('The port is already open.', 'InvalidStateError');
        if (!(await window.printerIsOn()))
          throw new DOMException('Failed to open serial port.', 'NetworkError');
        port.writable = new WritableStream({ write: (chunk) => window.printerTakes([...chunk]) });
      },
      async close() {
        if (port.writable?.locked) throw new TypeError('Cannot abort a locked stream');
        port.writable = null;
      },
    };
    const serial = {
      getPorts: async () => (localStorage.portGranted ? [port] : []),
      async requestPort() {
        localStorage.portGranted = true;
        await window.printerChosen();
        return port;
      },
    };
    Object.defineProperty(navigator, 'serial', { value: serial });
  });
  return printer;
}
