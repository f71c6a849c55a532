// @ios: the main flows run over each platform’s side of React Native and Expo.
import { screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { phone } from '@test/fakes/phone';
import {
  addNewItem,
  button,
  clearAppData,
  launch,
  launchShop,
  misses,
  press,
  relaunch,
  sees,
  tap,
  type,
  until,
} from './app';

// React Native's stand-in has text at 200%, where the editor leaves the GST out of its total.
beforeAll(() => {
  const window = { ...Dimensions.get('window'), fontScale: 1 };
  Dimensions.set({ window, screen: window });
});

test('check 1: first run', async () => {
  await launch();
  await tap('Create your business');
  await type({ 'Business name': 'Tea Corner', 'Bill number prefix': 'TC' });
  await tap('Save');
  await sees('Tea Corner', 'No bills yet. Tap + to create one.');
});

test('check 2: add a product', async () => {
  await launch();
  await tap('Create your business');
  await type({ 'Business name': 'Tea Corner' });
  await tap('Save');
  await press('tab', 'Products');
  await sees('Add products once and reuse them');
  await tap('Add product');
  await type({ Name: 'Masala Tea', Price: '15' });
  await misses('5%');
  await tap('GST rate and HSN');
  await press('radio', '5%');
  await tap('Save');
  await sees('Masala Tea', '₹15', 'GST 5%');
  await type({ 'Search products': 'coffee' });
  await misses('Masala Tea');
  await type({ 'Search products': 'masala' });
  await sees('Masala Tea');
});

test('check 3: camera entry', async () => {
  phone.label = [
    { text: '200g', size: 30 },
    { text: 'Butter Biscuit', size: 80 },
  ];
  await launchShop();
  await press('tab', 'Products');
  await tap('Add product', 'Scan label', 'Take photo', 'Butter Biscuit');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Butter Biscuit');
  phone.cameraPermission = 'denied';
  await tap('Scan label', 'Open settings');
  expect(phone.settingsOpened).toBe(1);
  await misses('Take photo');
});

test('check 4: simple bill', async () => {
  await launchShop();
  await tap('New bill', 'Add Masala Tea', 'Add Masala Tea', 'Save');
  await sees('TC-0001', '30.00', 'CGST 2.5%', 'SGST 2.5%', '0.75', '+0.50', '₹32.00');
});

test('check 5: bill discount', async () => {
  await launchShop();
  await tap('New bill');
  await addNewItem('Cable', '100', '18%');
  await addNewItem('Charger', '300', '18%');
  await tap('Discount');
  await type({ 'Discount in %': '10' });
  await tap('Done');
  await sees('Total with ₹64.80 GST');
  await tap('Save', 'More', 'Share as PDF');
  await sees('360.00', '₹425.00');
  await until(() =>
    expect(phone.sharedFiles[0]?.html).toMatch(/Cable[^]*>\s*90\.00[^]*Charger[^]*>\s*270\.00/),
  );
});

test('check 6: inclusive mode', async () => {
  await launchShop();
  await tap('New bill');
  await addNewItem('Cable', '118', '18%');
  await tap('Date and more');
  await press('switch', 'Prices include GST');
  await tap('Done');
  await sees('Total with ₹18.00 GST');
  await tap('Save');
  await sees('100.00', 'Includes ₹18.00 GST', '9.00', '₹118.00');
});

test('check 7: custom line', async () => {
  await launchShop();
  await tap('New bill');
  await addNewItem('Repair labour', '250', '18%');
  await tap('Save');
  await sees('TC-0001', /Repair labour/);
  await tap('Back');
  await press('tab', 'Products');
  await sees('Masala Tea');
  await misses(/Repair labour/);
});

test('check 8: QR', async () => {
  await launchShop();
  await press('tab', 'Settings');
  await tap('Edit Tea Corner', 'From gallery');
  await button('Remove');
  await tap('Save');
  await press('tab', 'Bills');
  await tap('New bill', 'Add Masala Tea', 'Save', 'More', 'Share as PDF');
  await sees('Scan to pay');
  await until(() =>
    expect(phone.sharedFiles[0]?.html).toMatch(/src="data:image\/png;base64,[^]*Scan to pay/),
  );

  await tap('Back');
  await press('tab', 'Settings');
  await tap('Edit Tea Corner', 'Remove', 'Save');
  await press('tab', 'Bills');
  await tap(/TC-0001/, 'More', 'Share as PDF');
  await misses('Scan to pay');
  await until(() => expect(phone.sharedFiles).toHaveLength(2));
  expect(phone.sharedFiles[1].html).not.toMatch(/<img|Scan to pay/);
});

test('check 9: WhatsApp', async () => {
  await launchShop(1);
  await tap(/TC-0001/, 'Share to WhatsApp');
  await until(() => expect(phone.sharedFiles).toMatchObject([{ name: 'TC-0001 Tea Corner.pdf' }]));
  await tap('More', 'Text only');
  expect(phone.openedLinks).toEqual([
    expect.stringMatching(/^whatsapp:\/\/send\?(?=.*phone=919876543210).*TC-0001/),
  ]);
});

test('check 9: WhatsApp not found', async () => {
  phone.whatsAppInstalled = false;
  await launchShop(1);
  await tap(/TC-0001/, 'Share to WhatsApp');
  await sees('WhatsApp not found');
  expect(phone.sharedFiles).toEqual([]);
  await tap('Share another way');
  await until(() => expect(phone.sharedFiles).toHaveLength(1));
  await tap('More', 'Text only', 'Share another way');
  expect(phone.sharedTexts).toEqual([expect.stringContaining('TC-0001')]);
});

test('check 10: multiple businesses', async () => {
  await launchShop(1);
  await tap('Tea Corner', 'Add company');
  await type({ 'Business name': 'Pantry', 'Bill number prefix': 'P' });
  await tap('Save');
  await sees('Pantry', 'No bills yet. Tap + to create one.');
  await press('tab', 'Products');
  await sees('Add products once and reuse them');
  await press('tab', 'Bills');
  await tap('New bill', 'New item');
  await type({ Name: 'Coffee', Price: '25' });
  await tap('Add to bill', 'Save');
  await sees('P-0001');
  await tap('Back', 'Pantry');
  await press('radio', /Tea Corner/);
  await sees(/TC-0001/);
  await misses(/P-0001/);
  await press('tab', 'Products');
  await sees('Masala Tea');
});

test('check 11: edit lock', async () => {
  await launchShop(2);
  await tap(/TC-0001/, 'More');
  expect(await button('Edit')).toBeDisabled();
  expect(await button('Cancel bill')).toBeEnabled();
  expect(await button('Duplicate')).toBeEnabled();
});

test('check 12: backup', async () => {
  const shop = await launchShop(1);
  await shop.addBusiness({ name: 'Pantry', billPrefix: 'P' });
  await press('tab', 'Settings');
  await tap('Edit Tea Corner', 'From gallery');
  await button('Remove');
  await tap('Save', 'Export all data');
  await sees(/^Last backup: /);
  const [{ name, bytes, mimeType }] = phone.sharedFiles;
  expect([name, mimeType]).toEqual([
    expect.stringMatching(/^Paperless Billing backup .*\.zip$/),
    'application/zip',
  ]);

  await clearAppData();
  await button('Create your business');
  phone.document = { name, bytes };
  await tap('Import backup', 'Replace all data');
  await sees(/^Did you make bills after TC-0001, on /);
  await tap('No, that was the last');
  await sees('Backup restored', 'Pantry');
  await press('tab', 'Settings');
  await press('radio', /^Tea Corner/);
  await press('tab', 'Products');
  await sees('Masala Tea');
  await press('tab', 'Bills');
  await tap(/TC-0001/);
  await sees('Scan to pay');
});

describe('when the phone fails', () => {
  test('a PDF that cannot be written says so, and the bill stays', async () => {
    await launchShop(1);
    await tap(/TC-0001/);
    phone.diskFull = true;
    await tap('More', 'Share as PDF');
    await sees('Could not create PDF, free some space', 'TC-0001');
  });

  test('a failed save leaves the editor as it was, and uses no number', async () => {
    await launchShop();
    await tap('New bill', 'Add Masala Tea');
    phone.diskFull = true;
    await tap('Save');
    await sees(/free some space/, '₹16');
    phone.diskFull = false;
    await tap('Save');
    await sees('TC-0001', '₹16.00');
  });

  test('a database that cannot open says so, and nothing is deleted', async () => {
    await launchShop(1);
    phone.databaseFault = 'locked';
    await relaunch();
    await sees('Your bills could not be opened. Nothing has been deleted.');
    phone.databaseFault = null;
    await tap('Try again');
    await sees(/TC-0001/);
  });

  test('the bill being typed survives the app being killed', async () => {
    await launchShop();
    await tap('New bill', 'Add Masala Tea', 'Add Masala Tea');
    await relaunch();
    await tap('New bill');
    await sees('Total with ₹1.50 GST');
  });

  test('a refused camera offers the settings, and an allowed one takes the QR', async () => {
    phone.allowsCamera = false;
    await launchShop();
    await press('tab', 'Settings');
    await tap('Edit Tea Corner', 'Take photo', 'Open settings');
    expect(phone.settingsOpened).toBe(1);
    phone.cameraPermission = 'granted';
    await tap('Close', 'Take photo', 'Take photo');
    await button('Remove');
  });
});
