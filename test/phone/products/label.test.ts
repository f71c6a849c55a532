import { screen } from 'expo-router/testing-library';
import { phone } from '@test/fakes/phone';
import { button, launchShop, misses, press, sees, tap, type } from '../app';

const NO_TEXT = 'No text found, try closer or type the name';
const valueOf = (field: string) => screen.getByLabelText(field).props.value;

beforeEach(async () => {
  await launchShop();
  await press('tab', 'Products');
  await tap('Add product');
});

test('the MRP is offered, and includes GST once taken', async () => {
  phone.labelTilt = 8;
  phone.label = [
    { text: 'Butter Biscuit', size: 80 },
    { text: 'MRP Rs.', size: 30, top: 200 },
    { text: 'Batch', size: 30, top: 250 },
    { text: '45.50', size: 30, top: 200, left: 500 },
    { text: '2207', size: 30, top: 250, left: 500 },
  ];
  await type({ Price: '40' });
  await tap('Scan label', 'Take photo', 'Butter Biscuit');
  expect(valueOf('Price')).toBe('40');
  await tap('Use MRP ₹45.50');
  expect(valueOf('Price')).toBe('45.50');
  expect(screen.getByRole('radio', { name: 'MRP, includes GST' })).toBeChecked();
  await misses(/Use MRP/);
  expect(phone.files.size).toBe(0);
});

test('the price can be had without changing the name', async () => {
  phone.label = [{ text: 'M.R.P. Rs.45/-', size: 40 }];
  await type({ Name: 'Rusk' });
  await tap('Scan label', 'Take photo', 'Type the name');
  await button('Use MRP ₹45');
  expect(valueOf('Name')).toBe('Rusk');
});

test('with no text the camera stays open for another try', async () => {
  await tap('Scan label', 'Take photo');
  await sees(NO_TEXT);
  phone.label = [{ text: 'Rusk', size: 40 }];
  await tap('Take photo', 'Take again');
  await misses(NO_TEXT);
  await tap('Take photo', 'Rusk');
  expect(valueOf('Name')).toBe('Rusk');
});

test('a recogniser that fails finds no text', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  Object.assign(phone, { label: [{ text: 'Rusk', size: 40 }], recogniserBroken: true });
  await tap('Scan label', 'Take photo');
  await sees(NO_TEXT);
  expect(phone.files.size).toBe(0);
  warn.mockRestore();
});
