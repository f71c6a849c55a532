export const stock = {
  title: 'Stock',
  keep: 'Keep stock',
  keepHint: 'Know what is left, note what you buy, and see what you owe suppliers.',
  keepHintOn: 'Stock and purchases are in Products. Turning this off hides them, and deletes nothing.',
  newPurchase: 'New purchase',
  runningLow: 'Running low',
  toPay: 'To pay',
  purchases: 'Purchases',
  purchasesHint: 'Everything that you bought from suppliers',
  left: '{{quantity}} left',
  noneLeft: 'None left',
  have: '{{quantity}} in stock',
  noCost: 'No cost yet',
  shelf: {
    title: 'Count a shelf',
    menuHint: 'Scan or type what is really there',
  },
};
