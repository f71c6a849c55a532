export const order = {
  add_one: 'Add {{count}} item',
  add_other: 'Add {{count}} items',
  worth: '{{amount}} of {{name}}',
  notUnderstood: 'Not understood: {{words}}',
};

export const taxHint = {
  usual: 'If this is {{name}}: {{tax}}',
  hsn: 'HSN {{code}}',
  sac: 'SAC {{code}}',
  use: 'Use code, {{rate}}',
  useCode: 'Use this code',
  asOf: 'From an AI-written list, as of {{date}}. Check with your accountant.',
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
    withoutCredit: '{{rate}} without input tax credit',
    otherwise: 'otherwise {{rate}}',
  },
};
