export const clock = {
  title: 'Is today {{day}}?',
  body: 'That is what this phone says. Your books were last changed on {{last}}.',
  yes: 'Yes, today is {{day}}',
  no: 'No, the phone is wrong',
  future:
    'This phone says that today is {{today}}, but some bills, payments or counts are dated {{day}}. If the phone is wrong, set its date. If it is right, they are missing from your reports.',
  fix: 'Correct the dates',
  explain:
    'Go on only if today is {{today}}. Then these were saved while the phone’s date was wrong: say on which day they really happened. Their numbers stay the same.',
  realDay: 'Real date for {{day}}',
  payments_one: '{{count}} payment',
  payments_other: '{{count}} payments',
  counts_one: '{{count}} note of stock or cash',
  counts_other: '{{count}} notes of stock or cash',
  move: 'Save the dates',
  moved: 'The dates are corrected',
  remake:
    'Because of the wrong date, these credit notes did not lower your GST: {{numbers}}. Cancel each, and make it again.',
};
