export const accountant = {
  heading: 'For your accountant',
  tally: 'Export for Tally',
  tallyHint: 'Bills, payments and expenses of {{period}}',
  tallyFile: 'Tally {{name}} {{period}}',
  withoutHsn: '{{amount}} without a code is left out of the HSN summary.',
  negative_one: 'Returns make {{count}} row of GSTR-1 negative.',
  negative_other: 'Returns make {{count}} rows of GSTR-1 negative.',
  checkCode: 'The GST portal has no code {{code}}. Check it on your supplier’s bill.',
  falseCode_one: 'There is no HSN/SAC code {{code}}. It is on {{count}} bill.',
  falseCode_other: 'There is no HSN/SAC code {{code}}. It is on {{count}} bills.',
  correcting: 'Correcting the bills',
  correctCode: 'Correct code {{code}}',
  correctsBills_one:
    'This corrects {{count}} bill, and the item in Products if it is there. No amount changes.',
  correctsBills_other:
    'This corrects {{count}} bills, and the item in Products if it is there. No amount changes.',
};
