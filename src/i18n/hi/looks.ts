import type { Words } from '../catalogue';

export const looks: Words['looks'] = {
  title: 'बिल का डिज़ाइन',
  layout: 'डिज़ाइन',
  layouts: { standard: 'सादा', boxed: 'खानों वाला', compact: 'छोटा' },
  about: {
    standard: 'खुला, और पढ़ने में आसान।',
    boxed: 'Tally जैसे खाने।',
    compact: 'कागज़ और स्याही बचाता है।',
  },
  colour: 'रंग',
  colours: { green: 'हरा', blue: 'नीला', maroon: 'मैरून', purple: 'बैंगनी', orange: 'नारंगी', black: 'काला' },
  latest: 'यह आपका पिछला बिल है।',
  sample: 'यह आपकी जानकारी के साथ एक नमूना है।',
  sampleItem: 'नमूना सामान {{number}}',
  picture: 'इस डिज़ाइन में आपका बिल',
  use: 'नए बिलों पर लगाएँ',
  chosen: 'नए बिल इस डिज़ाइन में बनेंगे। सेव किए बिल नहीं बदलेंगे।',
  nextPicture: '{{total}} में से फ़ोटो {{number}} भेजें?',
  manyPictures: 'यह बिल एक फ़ोटो में नहीं आता। कुल रकम आख़िरी फ़ोटो में है।',
  sharePicture: 'फ़ोटो {{number}} भेजें',
  stop: 'भेजना रोकें',
};
