import { launchShop, misses, sees, tap } from '../app';

test('a shop without stock sees its sales less expenses, and no report of stock', async () => {
  await launchShop(2);
  await tap('Today, 2 bills');
  await sees('Dues by age');
  await misses(/Stock value|Not selling|Purchases/);
  await tap('Profit');
  await sees('Sales less expenses', '₹30.48', 'To add cost prices, turn on Keep stock in Settings.');
  await misses(/You made about/);
  await tap(/^Sales less expenses/, /^Masala Tea/);
  await sees(/TC-0002/);
});
