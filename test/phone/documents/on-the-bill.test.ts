import { fireEvent, screen } from 'expo-router/testing-library';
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

test.each([
  ['takes the UPI ID in the picture', 'TeaCorner@examplebank', /were removed/, ''],
  ['leaves another UPI ID, and says so', 'other@examplebank', /^Bills will show a QR/, 'other@examplebank'],
])('Remove %s', async (_, upiId, notice, left) => {
  const shop = await launchShop();
  await editBusiness();
  await tap('From gallery');
  await sees(/was read from the QR/);
  await type({ 'UPI ID': upiId });
  await tap('Save', 'Edit Tea Corner', 'Remove');
  await sees(notice);
  await tap('Save');
  expect(await shop.read((db) => getBusiness(db, shop.businessId))).toMatchObject({
    upiId: left,
    qrImageId: null,
  });
});

test('a Bharat QR with a reference gives no UPI ID, and takes no amount', async () => {
  await launchShop();
  phone.qrInPictures = '00020126390010A0000005240121teacorner@examplebank27250010A0000005240107STQ0042';
  await editBusiness();
  await tap('From gallery');
  await sees(/^Your bank knows your business by this QR/);
  expect(screen.getByLabelText('UPI ID').props.value).toBe('');
  await type({ 'UPI ID': 'teacorner@examplebank' });
  await press('switch', 'Put the amount in the QR');
  await misses('Scan to pay ₹1');
});

test('a text goes whole, or not at all and with the PDF offered', async () => {
  const shop = await launchShop();
  const line = aLine({ name: 'चाय'.repeat(30) });
  await shop.bill({ lines: Array(60).fill(line) });
  await shop.bill({ lines: Array(80).fill(line) });
  await relaunch();
  await tap(/TC-0001/, 'More', 'Text only', 'Back', /TC-0002/, 'More', 'Text only');
  await sees('Too long for one message');
  await tap('Share as PDF');
  await until(() => expect(phone.sharedFiles).toMatchObject([{ name: 'TC-0002 Tea Corner.pdf' }]));
  expect(phone.openedLinks.map((link) => decodeURIComponent(link).split(line.name).length - 1)).toEqual([60]);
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

/** Nothing is laid out here, so the sheet is told its size. */
async function drawPicture() {
  const sheet = await screen.findByTestId('bill-sheet', { includeHiddenElements: true });
  fireEvent(sheet, 'layout', { nativeEvent: { layout: { height: 1500 } } });
  await until(() => expect(sheet).not.toBeOnTheScreen());
}

test('a bill is shared as an image, and a very long one as several, one at a time', async () => {
  const shop = await launchShop(1);
  const shared = () => phone.sharedFiles.map(({ name }) => name);
  await tap(/TC-0001/, 'More', 'Share as image');
  await drawPicture();
  await until(() => expect(shared()).toEqual(['TC-0001 Tea Corner.png']));

  await shop.bill({ lines: Array(100).fill(aLine()) });
  await relaunch();
  await tap(/TC-0002/, 'More', 'Share as image');
  await drawPicture();
  await drawPicture();
  await sees('Share picture 2 of 2?');
  expect(shared()).toHaveLength(2);
  await tap('Share picture 2');
  await until(() =>
    expect(shared().slice(1)).toEqual(['1 TC-0002 Tea Corner.png', '2 TC-0002 Tea Corner.png']),
  );
});
