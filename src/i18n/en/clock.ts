export const clock = {
  title: 'Is today {{day}}?',
  body: 'That is what this phone says. Your books were last changed on {{last}}.',
  yes: 'Yes, today is {{day}}',
  no: 'No, the phone is wrong',
  future:
    'Some bills or payments are dated {{day}}, which has not come. They are missing from today’s reports.',
  fix: 'Correct the dates',
  explain:
    'These were saved while the phone’s date was wrong. Say on which day they really happened. Their numbers stay the same.',
  realDay: 'Real date for {{day}}',
  payments_one: '{{count}} payment',
  payments_other: '{{count}} payments',
  move: 'Save the dates',
  moved: 'The dates are corrected',
  remake:
    'Because of the wrong date, these credit notes did not lower your GST: {{numbers}}. Cancel each, and make it again.',
};
