export const order = {
  add_one: 'Add {{count}} item',
  add_other: 'Add {{count}} items',
  worth: '{{amount}} of {{name}}',
  change: 'Change',
  changeNamed: 'Change {{name}}',
  which: 'Which one?',
  notUnderstood: 'Not understood: {{words}}',
  howToSay: 'Check the name, and say the unit too: 250 g, ₹20 or 2 packets.',
};

export const taxHint = {
  usual: 'If this is {{name}}: {{tax}}',
  hsn: 'HSN {{code}}',
  sac: 'SAC {{code}}',
  use: 'Use this code and {{rate}}',
  useCode: 'Use this code',
  asOf: 'Rates on {{date}}, from a list written by AI. Check with your accountant.',
  when: {
    always: 'GST {{rate}}',
    loose: 'loose {{rate}}',
    packed: 'packed {{rate}}',
    fresh: 'fresh {{rate}}',
    dried: 'dried {{rate}}',
    frozenPacked: 'frozen and packed {{rate}}',
    bathing: 'bath soap bars {{rate}}',
    electronic: 'electronic {{rate}}',
    upTo2500: 'up to ₹2,500 each {{rate}}',
    withoutCredit: '{{rate}}, with no GST back on your purchases',
    otherwise: 'otherwise {{rate}}',
  },
};
