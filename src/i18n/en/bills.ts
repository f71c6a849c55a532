export const bills = {
  new: 'New bill',
  empty: 'No bills yet. Tap + to create one.',
  search: 'Customer or bill number',
  switchBusiness: 'Switch business',
  today_one: 'Today, {{count}} bill',
  today_other: 'Today, {{count}} bills',
  drafts: 'Drafts',
  moreDrafts_one: 'Show {{count}} more draft',
  moreDrafts_other: 'Show {{count}} more drafts',
  fewerDrafts: 'Show fewer drafts',
  draft: 'Draft',
  unfinished: 'Unfinished',
  shareOf: 'of {{total}}',
  filedTitle: 'This changes {{month}}',
  filedBody:
    'That month may be in a GST return that is already filed. If it is, tell your accountant about this change.',
  goOn: 'Go on',
};

export const filters = {
  title: 'Filter bills',
  byDate: 'Only some dates',
  status: 'Status',
  show: 'Show bills',
  clear: 'Clear filter',
  none: 'No bills match.',
  statuses: {
    all: 'All',
    sales: 'Sales',
    paid: 'Paid',
    due: 'Due',
    unmarked: 'Payment not noted',
    cancelled: 'Cancelled',
    creditNote: 'Credit notes',
    challan: 'Challans',
    estimate: 'Estimates',
  },
};
