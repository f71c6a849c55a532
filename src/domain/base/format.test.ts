import * as format from './format';

test.each([
  ['formatCount', 999, '999'],
  ['formatCount', 1000, '1,000'],
  ['formatCount', 112_480, '1,12,480'],
  ['formatAmount', 0, '0.00'],
  ['formatAmount', -0, '0.00'],
  ['formatAmount', 5, '0.05'],
  ['formatAmount', 100_000_000_000, '1,00,00,00,000.00'],
  ['formatSigned', 50, '+0.50'],
  ['formatSigned', -26, '−0.26'],
  ['formatMoney', -123_450, '−₹1,234.50'],
  ['formatMoneyShort', 10_000, '₹100'],
  ['formatMoneyShort', 8950, '₹89.50'],
  ['formatQuantity', 100_000, '100'],
  ['formatQuantity', 250, '0.25'],
  ['formatQuantity', 1005, '1.005'],
  ['formatPercent', 0, '0%'],
  ['formatPercent', 4000, '40%'],
  ['formatPercent', 12.5, '0.125%'],
  ['formatForTyping', 125_000, '1250'],
  ['formatForTyping', 1250, '12.50'],
  ['formatPhone', '9876543210', '98765 43210'],
  ['formatPhone', '2026123456', '02026123456'],
])('%s(%p) is %p', (name, value, text) => {
  expect(format[name](value)).toBe(text);
});
