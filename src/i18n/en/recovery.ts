export const recovery = {
  damaged: {
    title: 'Your data is damaged',
    body: 'Part of the data on this phone can no longer be read. A repair may bring back every bill.',
  },
  repair: 'Repair',
  repairing: 'Repairing your data',
  repaired: 'Every bill and payment is back',
  unread: {
    drafts: 'Your drafts could not be read, and are gone.',
    settings: 'Your settings could not be read. Turn on Daily backup and App lock again, if you used them.',
    changes: 'The list of what was backed up could not be read. Make a backup now.',
    series: 'The next bill number could not be read. The app will ask which number you used last.',
    images:
      'Your logo, signature and QR pictures could not be read. Add them again in your business details.',
    ticks: 'The ticks of Send to all could not be read. WhatsApp shows who has had their message.',
    balances: 'The list of dues could not be read, so it was worked out again from your bills and payments.',
  },
  copiesLeft: {
    title: 'Go on without your earlier data?',
    body: 'The data from before an earlier import could not be copied, so you could never bring it back. If the phone is full, free some space and try again.',
    one: 'The data of {{when}}',
    undated: 'Data whose date cannot be read',
    leave: 'Go on without it',
  },
  openBills: 'Open my bills',
  beyondRepair: {
    title: 'It could not be repaired',
    body: 'Import your latest backup to go on billing.',
  },
  dailyBackups: 'Choose a daily backup',
  newer: {
    title: 'Update the app',
    body: 'Your bills were saved by a newer version of this app. Update it, and they will all be here. If you cannot, import a backup that this version made.',
  },
  unavailable: {
    title: 'Your bills could not be opened',
    body: 'Restart the phone and try again. If that does not help, import your latest backup.',
  },
  kept: 'Nothing has been deleted.',
  noWayBack:
    'If you import a backup, the app cannot go back to this data. Every bill and payment made after that backup will be missing.',
  whereIsBackup: 'A backup is a zip file named “Paperless Billing backup”. Look in Files, Drive or WhatsApp.',
  noBackup: 'I have no backup',
  startTitle: 'Start with no bills?',
  startBody:
    'Your old bills, products and dues will not be in the app. When you set up your business, start from the number after your last bill. You can still import a backup later.',
  start: 'Start again',
  notNow: 'Not now',

  crashTitle: 'Something went wrong',
  crashBody: 'This screen could not be shown. Your bills are safe, and so is any bill that you were making.',
  crashDetail: 'Cause: {{detail}}',
  draftParked: 'The bill that you were making is kept as a draft.',
};
