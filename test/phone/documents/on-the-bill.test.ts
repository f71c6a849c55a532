import { screen } from 'expo-router/testing-library';
import { getBusiness } from '@/data/business/businesses';
import { phone } from '@test/fakes/phone';
import { aLine } from '@test/support/bills';
import { button, launchShop, misses, press, relaunch, sees, tap, type, until } from '../app';

async function editBusiness() {
  await press('tab', 'Settings');
  await tap('Edit Tea Corner');
}

test('a merchant’s QR gives the UPI ID, and after the trial bills ask for what is owed', async () => {
  const shop = await launchShop(1);
  phone.qrInPictures = 'upi://pay?pa=teacorner@examplebank&mc=5812&sign=abc';
  await editBusiness();
  await tap('From gallery');
  await press('switch', 'Put the amount in the QR');
  await sees('Scan to pay ₹1', 'UPI ID teacorner@examplebank');
  await tap('₹1 arrived', 'Save');
  expect(await shop.read((db) => getBusiness(db, shop.businessId))).toMatchObject({
    upiId: 'teacorner@examplebank',
    merchantCode: '5812',
    amountInQr: true,
  });

  await press('tab', 'Bills');
  await tap(/TC-0001/);
  await sees(/^Scan to pay ₹\d/);
  await tap('Cash');
  await sees('Amount paid', 'Balance due', '₹0.00');
  await misses(/Scan to pay|UPI ID/);
});

test.each([
  [null, 'No QR code found'],
  ['https://example.com', 'This is not a UPI QR'],
  ['upi://pay?pa=teacorner@examplebank&am=50', 'This QR has an amount in it'],
])('a picture whose QR says %p is questioned', async (text, question) => {
  await launchShop();
  phone.qrInPictures = text;
  await editBusiness();
  await tap('From gallery');
  await sees(question);
  await tap('Do not use it', 'From gallery', 'Use it anyway');
  await button('Remove');
});

test.each([
  ['Keep my UPI ID', 'old@examplebank'],
  ['Use the QR’s UPI ID', 'teacorner@examplebank'],
])('a QR for another account asks, and “%s” leaves %s', async (answer, upiId) => {
  await launchShop();
  await editBusiness();
  await type({ 'UPI ID': 'old@examplebank' });
  await tap('From gallery', answer);
  expect(screen.getByLabelText('UPI ID').props.value).toBe(upiId);
});

test('a bill prints with its copies, and the paper is remembered', async () => {
  await launchShop(1);
  await tap(/TC-0001/, 'More', 'Print');
  await press('radio', '58 mm');
  await press('radio', 'All three');
  await tap('Print');
  await relaunch();
  await tap(/TC-0001/, 'More', 'Print', 'Print');
  await until(() => expect(phone.printed.map(({ width }) => width)).toEqual([164, 164]));
  expect(phone.printed.map(({ html }) => html.match(/\w+ for (Recipient|Transporter|Supplier)/g))).toEqual([
    ['Original for Recipient', 'Duplicate for Transporter', 'Triplicate for Supplier'],
    ['Original for Recipient'],
  ]);
});

test('a bill is shared as an image, unless it is too long to be read', async () => {
  const shop = await launchShop(1);
  await tap(/TC-0001/, 'More', 'Share as image');
  await until(() => expect(phone.sharedFiles).toMatchObject([{ name: 'TC-0001 Tea Corner.png' }]));

  await shop.bill({ lines: Array(21).fill(aLine()) });
  await relaunch();
  await tap(/TC-0002/, 'More');
  await sees('Too long to read as an image. Share it as a PDF.');
});
