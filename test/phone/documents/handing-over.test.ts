// Exactly what the app gives to things that only a phone has. docs/phone.md lists what is left to try there.
import { createCanvas, Path2D } from '@napi-rs/canvas';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import decodeQR from 'qr/decode.js';
import { Platform } from 'react-native';
import { Path } from 'react-native-svg';
import { pathOf } from '@test/fakes/file-system';
import { phone } from '@test/fakes/phone';
import { nativeBackupFolder } from '@test/fakes/picked-folders';
import { button, launchShop, misses, press, sees, tap, until } from '../app';

const shared = (count: number) => until(() => expect(phone.sharedFiles).toHaveLength(count));

function scan(path: string) {
  const pen = createCanvas(400, 400).getContext('2d');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, 400, 400);
  pen.fillStyle = 'black';
  pen.scale(6, 6);
  pen.fill(new Path2D(path));
  return decodeQR({ width: 400, height: 400, data: new Uint8Array(pen.getImageData(0, 0, 400, 400).data) });
}

async function saveTwoTeas() {
  await tap('New bill', 'Add Masala Tea', 'Add Masala Tea', 'Save');
  await button('Share to WhatsApp');
}

test('WhatsApp gets the customer’s number and the bill as text, and nothing else', async () => {
  await launchShop(1);
  await tap(/TC-0001/, 'More', 'Text only');
  expect(phone.openedLinks).toHaveLength(1);
  const [, text] = /^whatsapp:\/\/send\?phone=919876543210&text=([\w%.!~*'()-]+)$/.exec(
    phone.openedLinks[0],
  )!;
  expect(decodeURIComponent(text)).toMatch(/Tea Corner[^]*TC-0001[^]*Masala Tea[^]*Total.*₹\d/);
});

test('a UPI app gets the payee, what is owed and the bill’s number, from the screen and from the PDF', async () => {
  await launchShop();
  await press('tab', 'Settings');
  await tap('Edit Tea Corner', 'From gallery');
  await press('switch', 'Put the amount in the QR');
  await tap('₹1 arrived', 'Save');
  await press('tab', 'Bills');
  await saveTwoTeas();
  const { d } = (await screen.findByRole('img', { name: /^Scan to pay/ })).findByType(Path).props;
  expect(scan(d)).toBe('upi://pay?pa=teacorner@examplebank&pn=Tea%20Corner&am=32.00&cu=INR&tn=TC-0001');
  await tap('Share to WhatsApp');
  await shared(1);
  expect(phone.sharedFiles[0].html).toContain(`d="${d}"`);
});

test('the share sheet gets one named PDF; closing it claims nothing, keeps the file, and allows another try', async () => {
  await launchShop(1);
  phone.holdsShareSheet = true;
  await tap(/TC-0001/, 'Share to WhatsApp');
  await shared(1);
  const [{ uri }] = phone.sharedFiles;
  expect(phone.sharedFiles[0]).toMatchObject({
    uri: expect.stringMatching(/^file:\/\/\/cache\//),
    name: 'TC-0001 Tea Corner.pdf',
    mimeType: 'application/pdf',
    html: expect.stringContaining('Masala Tea'),
  });
  await act(async () => phone.closeShareSheet());
  await misses(/\b(sent|shared|could not)\b/i);
  expect(phone.files.has(pathOf(uri))).toBe(true);
  await tap('Share to WhatsApp');
  await shared(2);
});

test('a keyboard scanner’s codes are billed one after another, and Enter leaves the box ready', async () => {
  const shop = await launchShop();
  await shop.addProduct({ name: 'Soap', ratePaise: 4000, barcode: '8901234567890' });
  await tap('New bill', 'Add item');
  const box = () => screen.getByPlaceholderText('Add item');
  for (const text of ['8901234567890', '8901234567890']) {
    for (const key of text) fireEvent.changeText(box(), box().props.value + key);
    fireEvent(box(), 'submitEditing', { nativeEvent: { text: box().props.value } });
    await act(() => jest.advanceTimersByTimeAsync(50));
    expect(box().props).toMatchObject({ value: '', autoFocus: true, blurOnSubmit: false });
  }
  await tap('Done');
  await button('Quantity of Soap: 2');
});

if (Platform.OS === 'android') {
  test('a picked folder is asked for one zip, by the address that the picker gave', async () => {
    const create = jest.spyOn(nativeBackupFolder, 'create');
    await launchShop(1);
    await press('tab', 'Settings');
    await tap('Daily backup', 'Choose folder');
    await sees(/Backup written and checked/);
    expect(create.mock.calls).toEqual([
      [
        'content://com.android.externalstorage.documents/tree/1A2B-3C4D%3ABackups/',
        expect.stringMatching(/^paperless-billing-backup-[\w-]+\.zip$/),
        'application/zip',
      ],
    ]);
    const { bytes } = phone.files.get(`/card/Backups/${create.mock.calls[0][1]}`)!;
    expect(bytes.subarray(0, 4).toString('latin1')).toBe('PK\x03\x04');
  });
}
