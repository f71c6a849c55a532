import type { Words } from '../catalogue';

export const bills: Words['bills'] = {
  new: 'नया बिल',
  empty: 'अभी कोई बिल नहीं है। बनाने के लिए + दबाएँ।',
  search: 'ग्राहक या बिल नंबर',
  switchBusiness: 'दुकान बदलें',
  today_one: 'आज, {{count}} बिल',
  today_other: 'आज, {{count}} बिल',
  drafts: 'ड्राफ़्ट',
  moreDrafts_one: '{{count}} और ड्राफ़्ट दिखाएँ',
  moreDrafts_other: '{{count}} और ड्राफ़्ट दिखाएँ',
  fewerDrafts: 'कम ड्राफ़्ट दिखाएँ',
  draft: 'ड्राफ़्ट',
  unfinished: 'अधूरा',
  shareOf: '{{total}} में से',
  filedTitle: 'इससे {{month}} का हिसाब बदलेगा',
  filedBody: 'हो सकता है उस महीने का GST रिटर्न भरा जा चुका हो। ऐसा है तो अपने अकाउंटेंट को यह बदलाव बताएँ।',
  goOn: 'आगे बढ़ें',
};

export const filters: Words['filters'] = {
  title: 'बिल छाँटें',
  byDate: 'सिर्फ़ कुछ तारीखें',
  status: 'स्थिति',
  show: 'बिल दिखाएँ',
  clear: 'सब दिखाएँ',
  none: 'ऐसा कोई बिल नहीं है।',
  statuses: {
    all: 'सभी',
    sales: 'बिक्री',
    paid: 'चुकता',
    due: 'उधार',
    unmarked: 'दर्ज नहीं',
    cancelled: 'रद्द',
    creditNote: 'क्रेडिट नोट',
    challan: 'चालान',
    estimate: 'एस्टिमेट',
  },
};
