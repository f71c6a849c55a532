import type { Words } from '../catalogue';

export const item: Words['item'] = {
  name: 'नाम',
  price: 'दाम',
  unit: 'इकाई',
  category: 'श्रेणी',
  categoryExample: 'जैसे नाश्ता',
  categories: 'श्रेणियाँ',
  allCategories: 'सब',
  gstRate: 'GST दर',
  hsn: 'HSN/SAC कोड',
  taxFields: 'GST दर और HSN',
  priceMode: 'इस दाम पर GST',
  followsBill: 'जैसा बिल में हो',
  mrp: 'MRP, GST सहित',
  gstExtra: 'GST अलग से',
  gst: 'GST {{rate}}',
  gstIncluded: '{{rate}} GST सहित',
  gstNotChosen: 'GST नहीं चुना',
  per: 'प्रति {{unit}}',
  hsnOf: '{{name}} का HSN/SAC कोड',
};

export const namesake: Words['namesake'] = {
  title: '{{name}} पहले से है, {{price}} का',
  use: 'वही {{price}} में बिल में जोड़ें',
  giveCode: 'उसे यह बारकोड दें और {{price}} में जोड़ें',
  once: 'सिर्फ़ इस बिल में, {{price}} में',
  second: 'इसी नाम का दूसरा सामान रखें',
};

export const products: Words['products'] = {
  add: 'सामान जोड़ें',
  new: 'नया सामान',
  edit: 'सामान बदलें',
  empty: 'सामान एक बार जोड़ें, बार-बार लगाएँ',
  search: 'सामान खोजें',
  inUse: 'चालू',
  archived: 'आर्काइव',
  archive: 'सामान हटाएँ',
  ownDiscount: 'हर बिल पर छूट %',
  wasArchived: '{{name}} आर्काइव में गया',
  restore: 'वापस लाएँ',
};
