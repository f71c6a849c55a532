import type { BackupRefusal } from '@/domain/errors';

export const progress = {
  done: '{{percent}}% done. Keep the app open.',
  finishing: 'Finishing. Keep the app open.',
  stopping: 'Stopping…',
};

const refusals: Record<BackupRefusal, string> = {
  backupForeign: 'Backup not recognised',
  backupDamaged: 'This backup is damaged',
  backupNewer: 'This backup is from a newer version of the app',
  backupTooLarge: 'This file is too large',
  backupLocked: 'This zip cannot be opened',
  backupSeveral: 'This zip holds more than one backup',
  backupOrphan: 'This backup is inconsistent',
  backupTotals: 'This backup is inconsistent',
  backupInvalid: 'This backup is inconsistent',
};

export const backupErrors = {
  ...refusals,
  lastNumberInvalid: 'Type a number, {{least}} or higher.',
};

const causes: Record<BackupRefusal, string> = {
  backupForeign: 'Choose the zip file that “Export all data” made.',
  backupDamaged: 'It was cut short or altered. Get the file again, or try an older backup.',
  backupNewer: 'Update the app, then import it again.',
  backupTooLarge: 'A backup can be up to 1 GB, and up to 4 GB in 60,000 parts once unpacked.',
  backupLocked: 'It has a password, or unusual packing. Unzip it, then zip it again in the ordinary way.',
  backupSeveral: 'Zip only the one that you want.',
  backupOrphan: 'Some of its {{table}} belong to {{parent}} that are missing. Try an older backup.',
  backupTotals: 'The totals of {{number}} do not add up. Try an older backup.',
  backupInvalid:
    'Its {{table}} have an entry that is missing, is repeated or does not add up. Try an older backup.',
};

export const backup = {
  heading: 'Backup',
  export: 'Export all data',
  never: 'No backup yet. If this phone is lost, so are your bills.',
  last: 'Last backup: {{when}}',
  exporting: 'Making the backup',
  fileName: 'Paperless Billing backup {{day}}',
  keepIt: 'Keep this backup off the phone',
  import: 'Import backup',
  importHint: 'Replaces all data. You see what is in the file first.',
  checking: 'Checking the backup',
  causes,
  unchanged: '{{cause}} Nothing on this phone was changed.',

  confirmTitle: 'Import this backup?',
  inFile: 'In the backup of {{when}}',
  onPhone: 'On this phone, to be replaced',
  nothingOnPhone: 'Nothing on this phone will be deleted.',
  counts: 'Bills:\u00a0{{bills}} · Products:\u00a0{{products}} · Customers:\u00a0{{customers}}',
  latest: 'Latest bill: {{number}}, on {{day}}',
  lost: 'These bills are not in the backup, and will be removed. You can undo this.\n{{bills}}',
  andMore: '{{numbers}} and {{more}} more',
  madeAfter: {
    bill: 'Did you make bills after {{number}}, on {{day}}?',
    creditNote: 'Did you make credit notes after {{number}}, on {{day}}?',
    estimate: 'Did you make estimates after {{number}}, on {{day}}?',
  },
  madeAny: {
    bill: 'Did you make bills after this backup, on {{day}}?',
    creditNote: 'Did you make credit notes after this backup, on {{day}}?',
    estimate: 'Did you make estimates after this backup, on {{day}}?',
  },
  otherSeries: 'I made credit notes or estimates too',
  nextNumber: 'The next will be {{number}}.',
  lostForGood:
    'Your last import removed these bills, and after this one they cannot be brought back. To keep them, close this and use “Undo import” first.\n{{bills}}',
  lastNumber: 'Last number used',
  lastNumberOf: 'Last number used by {{name}}',
  lastNumberHint: 'If so, raise this, so that no number is given twice.',
  replace: 'Replace all data',
  replacing: 'Restoring the backup',
  restored: 'Backup restored',

  undo: 'Undo import',
  undoHint: 'Goes back to {{when}}',
  undoTitle: 'Undo the import?',
  undoBody: 'This phone goes back to how it was on {{when}}. Every change since then is lost.',
  undoRemoves: 'These newer bills will be removed, and their numbers not used again:\n{{bills}}',
  undoRemovesNone: 'You have made no bills since.',
  keepData: 'Keep as it is',
  undoing: 'Undoing the import',
  undone: 'Import undone',
};
