import type { Words } from '../catalogue';

export const calendar: Words['calendar'] = {
  months: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर',
  am: '{{time}} am',
  pm: '{{time}} pm',
};

export const common: Words['common'] = {
  appName: 'Paperless Billing',
  save: 'सेव करें',
  done: 'हो गया',
  back: 'वापस',
  close: 'बंद करें',
  cancel: 'रहने दें',
  remove: 'हटाएँ',
  more: 'और',
  undo: 'पलटें',
  tryAgain: 'फिर कोशिश करें',
  loading: 'खुल रहा है',
  optional: 'ज़रूरी नहीं',
  clearSearch: 'खोज मिटाएँ',
  nothingMatches: '“{{query}}” से कुछ नहीं मिला।',
  cashCustomer: 'नकद ग्राहक',
  today: 'आज',
  yesterday: 'कल',
  dayBefore: 'एक दिन पहले',
  dayAfter: 'एक दिन बाद',
  chooseState: 'राज्य चुनें',
  searchStates: 'राज्य खोजें',
  discardTitle: 'बिना सेव किए छोड़ें?',
  discardBody: 'यहाँ जो लिखा है, वह मिट जाएगा।',
  discard: 'मिटा दें',
  keepEditing: 'लिखते रहें',
  gstinMistyped: 'यह GSTIN गलत लिखा लगता है',
  gstinMistypedBody: '{{gstin}} का आखिरी अक्षर बाकी से मेल नहीं खाता।',
  keepGstin: 'यही सही है',
  correctIt: 'ठीक करें',
  keepIt: 'रहने दें',
  otherTab: 'Paperless Billing दूसरे टैब में खुला है। उसे बंद करें, तब यह खुलेगा।',
  notHere: 'यह पेज नहीं मिला।',
  goToBills: 'बिल देखें',
  dismiss: 'संदेश हटाएँ',
};

export const periods: Words['periods'] = {
  title: 'अवधि',
  today: 'आज',
  yesterday: 'कल',
  thisWeek: 'यह हफ़्ता',
  thisMonth: 'यह महीना',
  lastMonth: 'पिछला महीना',
  thisQuarter: 'यह तिमाही',
  lastQuarter: 'पिछली तिमाही',
  thisYear: 'यह वित्त वर्ष',
  lastYear: 'पिछला वित्त वर्ष',
  other: 'दूसरी अवधि',
  dates: 'तारीखें चुनें',
  from: 'पहला दिन',
  to: 'आखिरी दिन',
};

export const progress: Words['progress'] = {
  done: '{{percent}}% हो गया। ऐप खुला रखें।',
  finishing: 'बस पूरा हो रहा है। ऐप खुला रखें।',
  stopping: 'रुक रहा है…',
};

export const tabs: Words['tabs'] = { bills: 'बिल', products: 'सामान', settings: 'सेटिंग' };
