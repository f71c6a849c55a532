import { anotherWayQuestion, overpaymentQuestion, wentBackQuestion } from './give-back-questions';

const CANCELLED = {
  role: 'customer',
  paise: 30_000,
  payable: 0,
  methods: ['upi'],
  customer: null,
  mayBeNeverPaid: true,
};
const asked = (changes) => overpaymentQuestion('TC-0001', { ...CANCELLED, ...changes });
const labels = ({ choices }) => choices.map(({ label }) => label);

test('a cancelled bill says how it was paid, and offers the customer’s dues first', () => {
  const question = asked({ customer: { name: 'Asha', otherDues: 200_000 } });
  expect(question.title).toBe('What happens to ₹300 paid on TC-0001?');
  expect(question.body).toBe('It was paid by UPI. Asha still owes ₹2,000.');
  expect(labels(question)).toEqual([
    'Set against their dues',
    'Give back by UPI',
    'Give back another way',
    'It was never paid',
    'Back',
  ]);
});

test('a lowered bill may have been paid only its new total', () => {
  const customer = { name: 'Asha', otherDues: 0 };
  const question = asked({ paise: 10_000, payable: 20_000, methods: ['cash', 'card'], customer });
  expect(question.body).toBe('It was paid in cash and by card. The bill now comes to ₹200.');
  expect(labels(question)).toEqual([
    'Keep as their advance',
    'Give back in cash',
    'Give back by card',
    'Give back another way',
    'Only ₹200 was paid',
    'Back',
  ]);
});

test('a cash customer’s return can only be given back', () => {
  expect(labels(asked({ mayBeNeverPaid: false }))).toEqual([
    'Give back by UPI',
    'Give back another way',
    'Back',
  ]);
});

test('what smaller dues leave over is named', () => {
  expect(asked({ customer: { name: 'Asha', otherDues: 5000 } }).body).toContain('an advance of ₹250');
});

test.each([[[]], [['upi']], [['cash', 'cheque']]])('paid by %j, each method is offered once', (methods) => {
  const choices = [asked({ methods }), anotherWayQuestion({ ...CANCELLED, methods })].flatMap(
    (question) => question.choices,
  );
  const refunds = choices.filter(({ label }) => /^Give back (in|by) /.test(label));
  expect(refunds.map(({ answer }) => answer).sort()).toEqual(['bank', 'card', 'cash', 'cheque', 'upi']);
});

test('cancelling a credit note names its refund', () => {
  expect(wentBackQuestion('TC-CN-0001', [{ amount: -59_000, method: 'cash' }], 'customer')).toMatchObject({
    title: 'Did ₹590 really go back to the customer?',
    body: 'TC-CN-0001 says that it was given back in cash.',
  });
});

test('on a purchase, it is the business that paid and gets money back', () => {
  const question = asked({ role: 'supplier', customer: { name: 'Sugar mill', otherDues: 200_000 } });
  expect(question.body).toBe('You paid by UPI. You still owe Sugar mill ₹2,000.');
  expect(labels(question)).toEqual([
    'Set against what I owe',
    'I got it back by UPI',
    'I got it back another way',
    'It was never paid',
    'Back',
  ]);
  expect(wentBackQuestion('TC-PRT-0001', [{ amount: -59_000, method: 'cash' }], 'supplier').title).toBe(
    'Did the supplier really give you ₹590 back?',
  );
});
