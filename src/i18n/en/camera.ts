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
