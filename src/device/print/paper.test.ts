import { Platform } from 'react-native';
import { findQr } from '@/device/camera/qr';
import { captureImage, shareImages } from '@/device/share/capture';
import { phone } from '@test/fakes/phone';
import { printPage } from './pdf';

const NAME = { fileName: 'TC/0001', title: 'Bill TC/0001' };
const BILL = { ...NAME, html: '<p>Bill</p>' };
const view = { props: { collapsable: false } };
const shareAsImage = async (drawn) =>
  shareImages([await captureImage(drawn, NAME.fileName)], NAME.title, async () => true);

test.each([
  ['a4', 210, 297],
  ['a5', 148, 210],
  ['roll80', 80, 297],
  ['roll58', 58, 297],
] as const)('%s is printed at %i by %i mm', async (paper, ...millimetres) => {
  await printPage(BILL, paper);
  const [{ html, width, height }] = phone.printed;
  expect(html).toBe(BILL.html);
  expect([width, height].map((points) => Math.round((points / 72) * 25.4))).toEqual(millimetres);
});

test('closing the print dialog is no error, but a failure is', async () => {
  phone.printDialog = 'closed';
  await expect(printPage(BILL, 'a4')).resolves.toBeUndefined();
  phone.printDialog = 'broken';
  await expect(printPage(BILL, 'a4')).rejects.toMatchObject({ code: 'printFailed' });
});

test('an image is shared as a PNG under a readable name', async () => {
  await shareAsImage(view);
  expect(phone.sharedFiles).toMatchObject([{ name: 'TC-0001.png', mimeType: 'image/png' }]);
  expect(phone.sharedFiles[0].bytes.subarray(1, 4).toString()).toBe('PNG');
});

test('an image that cannot be drawn or written is reported', async () => {
  await expect(shareAsImage(null)).rejects.toMatchObject({ code: 'imageFailed' });
  phone.diskFull = true;
  await expect(shareAsImage(view)).rejects.toMatchObject({ code: 'imageFailed' });
  expect(phone.sharedFiles).toEqual([]);
});

test('a QR is read where the phone can, and is null elsewhere', async () => {
  phone.qrInPictures = 'text';
  expect((await findQr({ uri: 'data:image/png;base64,AAAA' }))?.text).toBe('text');
  phone.playStoreInstalled = false;
  expect((await findQr({ uri: 'data:image/png;base64,AAAA' }))?.text).toBe(
    Platform.OS === 'ios' ? 'text' : undefined,
  );
});
