import { statementView } from '@/documents/views/statement-view';
import { statementOf } from '@/domain/parties/account';
import { aBusiness, NO_PAYEE } from '@test/support/bills';
import { statementText } from './statement-text';

test('a statement has every entry, and fences in an Urdu name', () => {
  const rows = Array.from({ length: 90 }, (_, index) => ({
    date: '2027-01-06',
    what: 'bill',
    method: null,
    number: `TC-${index + 1}`,
    amount: 1000,
    balance: 1000 * (index + 1),
  }));
  const statement = {
    ...statementOf(0, rows, { from: '2027-01-01', to: '2027-01-31' }),
    had: [],
    hadTotal: 0,
    unmarked: [],
  };
  const customer = { name: '\u202Eعمران', address: '', phone: '', gstin: '', balance: 90_000 };
  const text = statementText(statementView(statement, customer, aBusiness(), NO_PAYEE));
  expect(text.match(/Bill TC-\d+: ₹10$/gm)).toHaveLength(90);
  expect(text).toContain(': \u2068عمران\u2069\n');
});
