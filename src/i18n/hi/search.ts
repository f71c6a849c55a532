export const order = {
  add_one: '{{count}} आइटम जोड़ें',
  add_other: '{{count}} आइटम जोड़ें',
  worth: '{{amount}} का {{name}}',
  change: 'बदलें',
  changeNamed: '{{name}} बदलें',
  which: 'कौन सा?',
  notUnderstood: 'समझ नहीं आया: {{words}}',
  howToSay: 'नाम जाँचें, और इकाई भी बताएँ: 250 ग्राम, ₹20 या 2 पैकेट।',
};

export const taxHint = {
  usual: 'अगर यह {{name}} है: {{tax}}',
  hsn: 'HSN {{code}}',
  sac: 'SAC {{code}}',
  use: 'कोड और {{rate}} लगाएँ',
  useCode: 'यह कोड लगाएँ',
  asOf: 'AI की लिखी सूची से, {{date}} तक की। अपने अकाउंटेंट से पूछ लें।',
  when: {
    always: 'GST {{rate}}',
    loose: 'खुला {{rate}}',
    packed: 'पैक {{rate}}',
    fresh: 'ताज़ा {{rate}}',
    dried: 'सूखा {{rate}}',
    frozenPacked: 'फ़्रोज़न और पैक {{rate}}',
    bathing: 'नहाने की टिकिया {{rate}}',
    electronic: 'इलेक्ट्रॉनिक {{rate}}',
    upTo2500: '₹2,500 प्रति नग तक {{rate}}',
    withoutCredit: '{{rate}}, खरीद का GST वापस नहीं मिलता',
    otherwise: 'बाकी {{rate}}',
  },
};
