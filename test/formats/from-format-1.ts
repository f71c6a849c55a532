const RENAMED = {
  activeCompanyId: 'activeBusinessId',
  companyId: 'businessId',
  company: 'business',
  companies: 'businesses',
  entry: 'serial',
};

/** For `JSON.parse`: turns what release 1.0.0 read from a shop into today's names. No figure changes. */
export function fromFormat1(key: string, value) {
  if (key === 'account') return value.map(accountRow);
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  const renamed = Object.fromEntries(
    Object.entries(value).map(([name, each]) => [RENAMED[name] ?? name, each]),
  );
  // The language is now read from the business, or from the bill.
  if (key === 'payee') delete renamed.billLanguage;
  if (!('paidCash' in renamed)) return renamed;
  // A bill's search text has grown. What it finds is tested instead.
  delete renamed.search;
  const { paidCash, paidUpi, settled, waived, ...bill } = renamed;
  return { ...bill, paid: paidCash + paidUpi + settled, settled: waived };
}

function accountRow({ date, what, means, amount, balance }) {
  const today = (name) => (name === 'waiver' ? 'settlement' : name);
  return { date, what: today(what), method: today(means), amount, balance };
}
