export const welcome = {
  headline: 'Make a bill in seconds',
  gst: 'Right GST and discounts, worked out for you',
  share: 'Send it on WhatsApp, with your payment QR',
  private: 'Free and offline. No account, and nothing leaves your phone',
  create: 'Create your business',
};

export const company = {
  new: 'Your business',
  edit: 'Edit business',
  editNamed: 'Edit {{name}}',
  add: 'Add company',
  name: 'Business name',
  nameHint: 'This is all you need to start.',
  prefix: 'Bill number prefix',
  prefixHint: 'With TC, bills are numbered TC-0001.',
  gstin: 'GSTIN',
  gstinHint: 'Leave it blank if you are not registered for GST.',
  gstMode: 'Your prices',
  pricesInclude: 'Prices include GST',
  gstExtra: 'GST is extra',
  composition: 'Composition scheme',
  compositionHint: 'You pay a flat tax and charge no GST on bills.',
  address: 'Address',
  phone: 'Phone',
  qr: 'Payment QR',
  qrHint: 'Printed on every bill, so that customers can pay.',
  qrCameraHint: 'Fill the picture with the QR code.',
  qrLost: 'Your payment QR could not be read, so bills are going out without it. Add it again.',
  qrLostBadge: 'QR missing',
  fromGallery: 'From gallery',
  fromCamera: 'Take photo',
  upiId: 'UPI ID',
  more: 'Next number, footer and more',
  nextNumber: 'Next bill number',
  state: 'State',
  footer: 'Footer note',
  footerExample: 'Thank you. Visit again.',
  keep: 'Keep it',
  archive: 'Archive company',
  archiveTitle: 'Archive {{name}}?',
  archiveBody: 'It has bills, so it cannot be deleted. You can bring it back from Settings.',
  archivedTapToRestore: 'Archived. Tap to bring back',
  delete: 'Delete company',
  deleteTitle: 'Delete {{name}}?',
  deleteBody: 'Its products and drafts are deleted too. This cannot be undone.',
};

export const camera = {
  shutter: 'Take photo',
  denied:
    'The camera is turned off for this app. Allow it in the phone’s settings. Photos stay on this phone.',
  deniedInBrowser:
    'The camera is turned off for this page. Allow it in the browser’s site settings, beside the address. Photos stay on this device.',
  openSettings: 'Open settings',
  broken: 'The camera could not start. Close other apps that use it.',
};

export const products = {
  add: 'Add product',
  new: 'New product',
  edit: 'Edit product',
  empty: 'Add products once and reuse them',
  search: 'Search products',
  inUse: 'In use',
  archived: 'Archived',
  archive: 'Delete product',
  wasArchived: '{{name}} moved to Archived',
  restore: 'Bring back',
};

export const settings = {
  companies: 'Companies',
  about: 'About',
  currency: 'Currency',
  decimalPlaces: 'Decimal places',
  privacy: 'Paperless Billing is free and works offline. It has no account, and sends your data nowhere.',
};
