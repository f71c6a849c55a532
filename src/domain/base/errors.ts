import type { SheetError } from './sheet-errors';

type FieldError =
  | 'required'
  | 'tooLong'
  | 'amountInvalid'
  | 'amountTooLarge'
  | 'quantityInvalid'
  | 'quantityTooLarge'
  | 'countInvalid'
  | 'packSameUnit'
  | 'costFromPurchase'
  | 'unitMismatch'
  | 'worthNeedsPrice'
  | 'periodBackwards'
  | 'percentInvalid'
  | 'dateInvalid'
  | 'phoneInvalid'
  | 'gstinInvalid'
  | 'gstinStateUnknown'
  | 'hsnInvalid'
  | 'barcodeInvalid'
  | 'barcodeTaken'
  | 'upiIdInvalid'
  | 'ifscInvalid'
  | 'accountNumberInvalid'
  | 'creditDaysInvalid'
  | 'tablesInvalid'
  | 'gstRateRequired'
  | 'lastNumberInvalid'
  | 'lastNumberTooLow';

type BusinessError =
  | 'addressRequired'
  | 'gstModeRequired'
  | 'prefixInvalid'
  | 'prefixReserved'
  | 'prefixShared'
  | 'nextNumberInvalid'
  | 'nextNumberUsed'
  | 'numberTooLong'
  | 'lastNumberUnanswered'
  | 'businessHasBooks'
  | 'lastBusiness';

type BillError =
  | 'noLines'
  | 'tooManyLines'
  | 'billTooLarge'
  | 'discountTooLarge'
  | 'lineDiscountTooLarge'
  | 'buyerDetailsRequired'
  | 'clockWrong'
  | 'dateInFuture'
  | 'dateTooEarly'
  | 'dateOtherYear'
  | 'dateBeforeBill'
  | 'notLatestBill'
  | 'sellerChanged'
  | 'draftOutdated'
  | 'notLatestNote'
  | 'noteIsFinal'
  | 'alreadyBilled'
  | 'nothingReturned'
  | 'returnTooLarge'
  | 'nothingToFile'
  | 'booksTooLong'
  | 'billCancelled'
  | 'gstinOtherState';

type PaymentError =
  | 'paymentNotPositive'
  | 'paymentTooLarge'
  | 'customerKnown'
  | 'supplierKnown'
  | 'customerInUse'
  | 'supplierTotalDiffers'
  | 'packUnitInvalid'
  | 'dueNeedsCustomer'
  | 'refundUndecided'
  | 'billHasCreditNote';

/** Why a file is not imported. */
export const BACKUP_REFUSALS = [
  'backupForeign',
  'backupDamaged',
  'backupNewer',
  'backupTooLarge',
  'backupLocked',
  'backupSeveral',
  'backupOrphan',
  'backupTotals',
  'backupInvalid',
] as const;

export type BackupRefusal = (typeof BACKUP_REFUSALS)[number];

type DeviceError =
  | 'pdfFailed'
  | 'pdfNotMade'
  | 'printFailed'
  | 'bluetoothOff'
  | 'bluetoothRefused'
  | 'bluetoothMissing'
  | 'printerUnreachable'
  | 'printerUnsuitable'
  | 'printerNeedsTap'
  | 'slipFailed'
  | 'imageFailed'
  | 'shareFailed'
  | 'fileNotWritten'
  | 'fileNotRead'
  | 'folderSilent'
  | 'imageTooLarge'
  | 'imageUnreadable'
  | 'readerNotLoaded'
  | 'databaseUnavailable'
  | 'databaseNewer'
  | 'databaseDamaged'
  | 'copyUnreadable'
  | 'noRoomToOpen'
  | 'notDownloaded'
  | 'storageFull'
  | 'storageFailed'
  | BackupRefusal;

export type ErrorCode =
  | FieldError
  | BusinessError
  | BillError
  | PaymentError
  | DeviceError
  | SheetError
  | 'notFound'
  | 'unexpected';

export type ErrorParams = Record<string, string | number>;

/** Something the owner must be told. It carries a code; `i18n` has the words. */
export class AppError extends Error {
  readonly params: ErrorParams;
  /** The form field that the message belongs beside. */
  readonly field: string | undefined;

  constructor(
    readonly code: ErrorCode,
    { params, field, cause }: { params?: ErrorParams; field?: string; cause?: unknown } = {},
  ) {
    super(problem(code, params), { cause });
    this.name = 'AppError';
    this.params = params ?? {};
    this.field = field;
  }
}

/** Form libraries carry an error as one string, so a code travels with its parameters in one. */
export function problem(code: ErrorCode, params?: ErrorParams): string {
  return params ? `${code} ${JSON.stringify(params)}` : code;
}

export function errorFromProblem(text: string): AppError {
  const [code, ...rest] = text.split(' ');
  return new AppError(code as ErrorCode, {
    params: rest.length > 0 ? (JSON.parse(rest.join(' ')) as ErrorParams) : undefined,
  });
}

/** The result of `work`, or the refusal that it threw. Any other error is a fault and is rethrown. */
export function attempt<T>(work: () => T): T | AppError {
  try {
    return work();
  } catch (error) {
    if (error instanceof AppError) return error;
    throw error;
  }
}
