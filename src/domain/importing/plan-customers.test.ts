import { BLANK_CUSTOMER } from '@/domain/parties/customer';
import { unwatched } from '@test/support/backups';
import { planCustomers } from './plan-customers';

const PHONE = '9876500001';
const ramesh = (details) => ({ ...BLANK_CUSTOMER, id: 'known', name: 'Ramesh', balance: 0, ...details });
const row = (details) => ({
  row: 2,
  name: 'Ramesh',
  phone: null,
  gstin: null,
  address: null,
  opening: null,
  ...details,
});

test.each([
  ['has no balance', 'known', [{}], { phone: PHONE, opening: 300 }],
  ['has that opening balance', 'known', [{ opening: 300, balance: 100 }], { phone: PHONE, opening: 300 }],
  ['has another opening balance', 'new', [{ opening: 500, balance: 500 }], { phone: PHONE, opening: 300 }],
  ['owes on bills', 'new', [{ balance: 500 }], { phone: PHONE }],
  ['is the only one, and the row has no phone', 'known', [{ phone: PHONE, balance: 500 }], { opening: 300 }],
  [
    'is one of two, and the row has no phone',
    'new',
    [{ phone: PHONE }, { phone: '9876500002' }],
    { opening: 300 },
  ],
])('where a namesake %s, the row is for the %s customer', async (_, whose, known, listed) => {
  const { changes } = await planCustomers([row(listed)], known.map(ramesh), unwatched);
  expect(changes[0].before?.id ?? 'new').toBe(whose);
});
