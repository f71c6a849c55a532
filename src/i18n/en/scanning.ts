export const camera = {
  shutter: 'Take photo',
  working: 'Reading the photo…',
  denied:
    'The camera is turned off for this app. Allow it in the phone’s settings. Photos stay on this phone.',
  deniedInBrowser:
    'The camera is turned off for this page. Allow it in the browser’s site settings, beside the address. Photos stay on this device.',
  openSettings: 'Open settings',
  broken: 'The camera could not start. Close other apps that use it.',
  scanLabel: 'Scan label',
  labelHint: 'Get the name and the MRP in view, and hold still.',
  noText: 'No text found, try closer or type the name',
  tapName: 'Tap the product’s name',
  retake: 'Take again',
  typeName: 'Type the name',
  priceFound: 'Read from the label. An MRP includes GST.',
  pricesFound: 'Which does the label say? An MRP includes GST.',
  usePrice: 'Use MRP {{price}}',
};

export const barcode = {
  label: 'Barcode',
  scan: 'Scan barcode',
  hint: 'Hold the barcode in front of the camera.',
  unknown: 'No product has the barcode {{code}}.',
};
export const priceList = {
  open: 'Photograph a price list',
  title: 'Price list',
  intro:
    'Take one photo of your menu board or rate card. You check the names and prices before they are added.',
  useCamera: 'Open camera',
  cameraHint: 'Get the whole list in view, from straight in front.',
  nothingFound: 'No names with prices found. Try from closer, in good light.',
  check: 'Check each name and price. Untick what you do not want.',
  tick: 'Keep row {{number}}',
  name: 'Name {{number}}',
  price: 'Price {{number}}',
  doubt: 'Check this price. It may be {{price}}.',
  repeat: 'This name is on the list twice. Change it, or untick one.',
  known: 'You have this already. Its price changes from {{price}} per {{unit}}.',
  same: 'You have this already, at this price.',
  archived: 'This is in your archive, at {{price}} per {{unit}}. It comes back at this price.',
  addRow: 'Add a row',
  gstRate: 'GST rate of the new products',
  save_one: 'Save {{count}} product',
  save_other: 'Save {{count}} products',
  noneTicked: 'Tick at least one row.',
  saved: 'Products added: {{added}}. Prices updated: {{updated}}.',
};
