import type { ErrorCode } from '@/domain/base/errors';
import { backupErrors } from './backup';
import { sheetErrors } from './importing';

export const errors: Record<ErrorCode, string> = {
  required: 'Fill this in.',
  tooLong: 'This is too long. Up to {{max}} letters fit.',
  amountInvalid: 'Type an amount, like 15 or 12.50.',
  amountTooLarge: 'An amount can be at most ₹100 crore.',
  quantityInvalid: 'Type a quantity above 0, like 2 or 0.25.',
  quantityTooLarge: 'A quantity can be at most 10 lakh.',
  countInvalid: 'Type how much there is, like 0, 12 or 2.5.',
  packSameUnit: 'It is already sold by the {{unit}}. Name the bigger pack, like bag or box.',
  costFromPurchase: 'This cost comes from a purchase. Type a new cost, or edit that purchase.',
  unitMismatch: 'This is sold in {{unit}}. Type the quantity in {{unit}}, or change the unit.',
  worthNeedsPrice: 'Give the price first, so that the quantity can be worked out.',
  periodBackwards: 'The last day cannot be before the first.',
  percentInvalid: 'Type a percent from 0 to 100.',
  dateInvalid: 'Type the date as day-month-year, like 06-01-2027.',
  phoneInvalid: 'A phone number has 10 digits. Start a foreign one with +.',
  gstinInvalid:
    'A GSTIN has 15 characters, like 27AAAAA0000A1Z2. Check for an O in place of 0, or an I in place of 1.',
  gstinStateUnknown: 'No state has the code {{code}}. Check the first two digits.',
  hsnInvalid: 'An HSN/SAC code has 4, 6 or 8 digits.',
  barcodeInvalid: 'A barcode has up to 64 digits or English letters.',
  barcodeTaken: '{{name}} has this barcode already.',
  upiIdInvalid: 'A UPI ID looks like name@bank.',
  gstRateRequired: 'Choose the GST rate.',

  addressRequired: 'A GST bill must show your address.',
  gstModeRequired: 'Choose whether your prices include GST.',
  prefixInvalid: 'Use up to 6 English letters or digits.',
  prefixReserved: 'CN, ES and DC are kept for credit notes, estimates and challans. Choose other letters.',
  prefixShared: '{{name}} has the same GSTIN and uses this prefix. Choose another.',
  nextNumberInvalid: 'Type a whole number, 1 or more.',
  nextNumberUsed: '{{number}} is already used. Start from {{next}} or higher.',
  numberTooLong: 'A bill number can have at most 16 characters. Shorten the prefix or the number.',
  businessHasBooks: 'This business has bills or customers, so it cannot be deleted. Archive it to hide it.',
  lastBusiness: 'This is your only business. Add another one first.',

  noLines: 'Add at least one item.',
  tooManyLines: 'A bill can have at most 500 items. Start another bill.',
  billTooLarge: 'A bill can be at most ₹100 crore.',
  lineDiscountTooLarge: 'An item’s discount is more than its price.',
  tablesInvalid: 'Type a number of tables, from 0 to 60.',
  creditDaysInvalid: 'Type a number of days, from 0 to 365.',
  accountNumberInvalid: 'An account number has 6 to 20 digits.',
  ifscInvalid: 'An IFSC has 11 characters, like SBIN0001234. The fifth is a zero.',
  discountTooLarge: 'The discount is more than the bill.',
  buyerDetailsRequired:
    'GST rules need the customer’s name, address and state when they have a GSTIN or the bill is ₹50,000 or more.',
  clockWrong: 'Nothing was saved. Set the right date in the phone’s settings, and try again.',
  dateInFuture: 'The date cannot be after today.',
  dateTooEarly: 'The date cannot be before {{date}}, when the last financial year began.',
  dateOtherYear:
    'A bill cannot move to another financial year. Cancel it, duplicate it, and give the new bill that date.',
  dateBeforeBill: 'A credit note cannot be dated before its bill, {{date}}.',
  notLatestBill: 'Only the latest bill can be edited. Cancel this one and duplicate it.',
  sellerChanged: 'Your GST details changed after this was saved. Cancel it and duplicate it.',
  draftOutdated:
    '{{number}} was changed, cancelled or billed after you started this draft. Open {{number}} and start again from there.',
  notLatestNote: 'The bill has a later credit note. Cancel that one first.',
  noteIsFinal: 'A credit note cannot be edited. Cancel it and make another.',
  alreadyBilled: 'A bill has already been made from this.',
  nothingReturned: 'Choose at least one item to return.',
  returnTooLarge: 'Only {{most}} is left to return.',
  booksTooLong:
    'This period has more rows than Excel can open, which is about 10 lakh. Choose a shorter one.',
  nothingToFile: 'There are no bills in {{period}} to export.',
  billCancelled: 'This bill is cancelled.',
  gstinOtherState:
    'That would change the bill’s state, and its tax. Cancel the bill and duplicate it instead.',

  paymentNotPositive: 'A payment must be more than ₹0.',
  paymentTooLarge: 'This cannot be more than {{most}}.',
  customerKnown:
    '{{name}} is already a customer. If this is someone else, add a surname or their phone number.',
  supplierKnown: '{{name}} is already a supplier. For someone else, add to the name or give their phone.',
  customerInUse:
    'This customer has a bill, a payment or an opening balance, so they cannot be deleted. You can merge them with another customer.',
  packUnitInvalid: 'Name the larger pack, such as bag or box.',
  supplierTotalDiffers:
    "The supplier's total is {{stated}}, but the items add up to {{sum}}. Check the prices and the GST.",
  dueNeedsCustomer: 'Who will owe this money? Add the customer’s name first.',
  refundUndecided: 'Choose what to do with the money already paid.',
  billHasCreditNote: 'This bill has a credit note. Cancel the credit note first.',

  pdfFailed: 'Could not create PDF, free some space',
  pdfNotMade: 'Could not create the PDF. Try again, or choose Print and save it as a PDF.',
  printFailed: 'Could not open printing. Try again, or share the bill as a PDF.',
  bluetoothOff: 'Bluetooth is off. Turn it on and try again.',
  bluetoothRefused: 'The app is not allowed to use Bluetooth. Allow it in the phone’s settings.',
  bluetoothMissing: 'This device has no Bluetooth that a printer can use.',
  printerUnreachable: 'The printer is off or too far away.',
  printerUnsuitable: 'The app cannot print to that device. Choose a 58 mm or 80 mm receipt printer.',
  printerNeedsTap: 'The browser needs you to choose the printer again. Tap Try again, and pick it.',
  slipFailed: 'The slip could not be made. Try again.',
  imageFailed: 'Could not create the image. Free some space, or share the bill as a PDF.',
  shareFailed: 'Could not open sharing. Try again.',
  fileNotWritten: 'The file could not be made. Please free some space and try again.',
  folderSilent: 'The backup folder could not be reached. Try again, or choose another folder.',
  fileNotRead:
    'That file could not be opened. Save it on this phone, check that there is space, and try again.',
  imageTooLarge: 'That picture is larger than 5 MB. Choose a smaller one.',
  imageUnreadable: 'That picture cannot be read. Choose another one.',
  readerNotLoaded:
    'The app could not start reading photos. Check your internet and try again, or type the name.',
  databaseUnavailable: 'Your bills could not be opened. Nothing has been deleted.',
  databaseNewer:
    'Your bills were saved by a newer version of this app. Update the app. Nothing has been deleted.',
  databaseDamaged: 'Part of the data on this phone is damaged. Import your latest backup.',
  notDownloaded: 'This part of the app has not downloaded yet. Check your internet, then try again.',
  noRoomToOpen:
    'The phone is too full to open your bills. Please free some space and try again. Nothing has been deleted.',
  storageFailed: 'The phone could not save this, and may be full. Please free some space and try again.',
  storageFull: 'The phone is full, so this was not saved. Please free some space and try again.',

  ...backupErrors,
  ...sheetErrors,

  notFound: 'This is no longer here.',
  unexpected: 'Something went wrong, and nothing was changed. Try again. ({{detail}})',
};
