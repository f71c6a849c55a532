export const tables = {
  title: 'Tables',
  hint: 'Keep a running bill for each table, and send orders to the kitchen',
  count_one: '{{count}} table',
  count_other: '{{count}} tables',
  howMany: 'Number of tables',
  howManyHint: 'Leave it blank if you have no tables.',
  name: 'Table {{table}}',
  takeaway: 'Takeaway',
  moveTitle: 'Move this bill to',
  noneFree: 'No table is free.',
};

export const kitchen = {
  button: 'Kitchen',
  title: 'Kitchen order',
  cancel: 'Cancelled: do not make',
  told: 'The kitchen has this',
  nothingNew: 'Nothing new to send to the kitchen.',
};
