/** Why a whole file of products or customers is not read. */
type FileError =
  | 'sheetTooLarge'
  | 'sheetUnpacksLarge'
  | 'sheetTooLong'
  | 'sheetOldExcel'
  | 'sheetForeign'
  | 'sheetDamaged'
  | 'sheetUndecodable'
  | 'sheetOpenQuote'
  | 'sheetEmpty'
  | 'sheetNoProductColumns'
  | 'sheetNoPurchaseColumns'
  | 'sheetNoCustomerColumns';

type RowError =
  | 'rowNoName'
  | 'rowNoPrice'
  | 'rowNoCost'
  | 'rowNoQuantity'
  | 'rowNotQuantity'
  | 'rowNotAmount'
  | 'rowAmbiguous'
  | 'rowNotGstRate'
  | 'rowTaxAmount'
  | 'rowNotCustomer'
  | 'rowRatesDiffer'
  | 'rowNotYesOrNo'
  | 'rowNotSide'
  | 'rowShifted'
  | 'rowOtherTable'
  | 'rowMayBeTotal'
  | 'rowAwaitsAnswer'
  | 'rowNotStock'
  | 'rowNotUnit'
  | 'rowNoSuchCode'
  | 'rowOtherUnit'
  | 'rowLettersLost'
  | 'rowDigitsLost'
  | 'rowSameName'
  | 'rowSameBarcode';

export type SheetError = FileError | RowError;
