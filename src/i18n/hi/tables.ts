import type { Words } from '../catalogue';

export const tables: Words['tables'] = {
  title: 'टेबल',
  hint: 'हर टेबल का बिल खुला रखें, और ऑर्डर रसोई में भेजें',
  count_one: '{{count}} टेबल',
  count_other: '{{count}} टेबल',
  howMany: 'कितनी टेबल हैं',
  howManyHint: 'टेबल न हों तो खाली छोड़ें।',
  name: 'टेबल {{table}}',
  takeaway: 'पार्सल',
  moveTitle: 'यह बिल कहाँ ले जाएँ',
  noneFree: 'कोई टेबल खाली नहीं है।',
};

export const kitchen: Words['kitchen'] = {
  button: 'रसोई',
  title: 'रसोई का ऑर्डर',
  cancel: 'रद्द: न बनाएँ',
  told: 'रसोई को बता दिया',
  nothingNew: 'रसोई के लिए कुछ नया नहीं है।',
};
