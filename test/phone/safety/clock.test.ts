import { act } from 'expo-router/testing-library';
import { phone } from '@test/fakes/phone';
import { launchShop, misses, sees, tap } from '../app';

const FOUR_YEARS = 4 * 365 * 24 * 60 * 60 * 1000;

test('a bill made with the clock years ahead is asked about, and can be given its real day', async () => {
  await launchShop(1);
  await act(async () => phone.returnToApp(FOUR_YEARS));
  await tap('New bill', 'Add Masala Tea', 'Save', /^Yes, today is/, 'Back');
  await act(async () => phone.returnToApp(-FOUR_YEARS));
  await sees(/they are missing from your reports/);
  await tap('Correct the dates', /^Yes, today is/, 'Save the dates');
  await sees('The dates are corrected');
  await misses(/they are missing from your reports/);
});
