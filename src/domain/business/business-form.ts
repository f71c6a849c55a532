import { z } from 'zod';
import {
  linesField,
  nameField,
  parsedField,
  phoneField,
  refuse,
  requiredField,
  upiIdField,
} from '@/domain/base/fields';
import { MAX_LENGTH } from '@/domain/base/limits';
import { parseNextNumber } from '@/domain/base/typed-numbers';
import { gstinField, stateField } from '@/domain/gst/fields';
import { stateOfGstin } from '@/domain/gst/gstin';
import type { Scheme } from '@/domain/gst/tax';
import { sameUpiId, type UpiAccount } from '@/domain/money/upi';
import { NO_BANK_ACCOUNT } from './bank-account';
import { bankAccountFields, refuseHalfAnAccount } from './bank-account-form';
import { type Artwork, NO_ARTWORK } from './business';
import { parsePrefix } from './numbering';

const upiAccount = z.object({ upiId: z.string(), merchantCode: z.string() }).nullable();
const picture = z.string().nullable();

/** The form's fields that hold a picture. */
export type PictureField = 'qrImage' | keyof Artwork;

export const businessForm = z
  .object({
    name: nameField(MAX_LENGTH.businessName),
    address: linesField(MAX_LENGTH.address),
    phone: phoneField,
    gstin: gstinField,
    stateCode: stateField,
    composition: z.boolean(),
    /**
     * Null until the owner chooses, since a wrong default would either charge above the MRP or cost the owner the
     * tax.
     */
    gstInclusiveDefault: z.boolean().nullable(),
    billPrefix: parsedField(parsePrefix),
    nextNumber: requiredField(parseNextNumber),
    restartEachApril: z.boolean(),
    roundToRupee: z.boolean(),
    billLanguage: z.string().nullable(),
    footer: linesField(MAX_LENGTH.footer),
    terms: linesField(MAX_LENGTH.terms),
    ...bankAccountFields,
    upiId: upiIdField,
    /** The UPI account that was read from the owner's QR. */
    scanned: upiAccount,
    /** The UPI account that received the ₹1 trial payment. */
    tried: upiAccount,
    qrImage: picture,
    logo: picture,
    signature: picture,
  })
  .superRefine((form, context) => {
    refuseHalfAnAccount(form, context);
    if (!form.gstin) return;
    if (!form.address) refuse(context, 'address', 'addressRequired');
    if (!form.composition && form.gstInclusiveDefault === null)
      refuse(context, 'gstInclusiveDefault', 'gstModeRequired');
  })
  .transform(({ composition, scanned, tried, ...form }) => ({
    ...form,
    ...upiSettings({ upiId: form.upiId, scanned, tried }),
    scheme: schemeOf(form.gstin, composition),
    stateCode: stateOfGstin(form.gstin) ?? form.stateCode,
    gstInclusiveDefault: form.gstInclusiveDefault ?? false,
  }));

export type BusinessForm = z.input<typeof businessForm>;
export type BusinessInput = z.output<typeof businessForm>;

export const BLANK_BUSINESS_FORM: BusinessForm = {
  name: '',
  address: '',
  phone: '',
  gstin: '',
  stateCode: null,
  composition: false,
  gstInclusiveDefault: null,
  billPrefix: '',
  nextNumber: '1',
  restartEachApril: false,
  roundToRupee: true,
  billLanguage: null,
  footer: '',
  terms: '',
  ...NO_BANK_ACCOUNT,
  upiId: '',
  scanned: null,
  tried: null,
  qrImage: null,
  ...NO_ARTWORK,
};

export function businessFormOf({
  scheme,
  nextNumber,
  merchantCode,
  amountInQr,
  ...business
}: BusinessInput): BusinessForm {
  const account = { upiId: business.upiId, merchantCode };
  return {
    ...business,
    scanned: account,
    tried: amountInQr ? account : null,
    composition: scheme === 'composition',
    gstInclusiveDefault: scheme === 'regular' ? business.gstInclusiveDefault : null,
    nextNumber: String(nextNumber),
  };
}

/** The merchant code and the ₹1 trial each belong to one account, so neither outlives a change of UPI ID. */
export function upiSettings({
  upiId,
  scanned,
  tried,
}: { upiId: string } & Record<'scanned' | 'tried', UpiAccount | null>) {
  const merchantCode = scanned && sameUpiId(scanned.upiId, upiId) ? scanned.merchantCode : '';
  const amountInQr = tried !== null && sameUpiId(tried.upiId, upiId) && tried.merchantCode === merchantCode;
  return { merchantCode, amountInQr };
}

function schemeOf(gstin: string, composition: boolean): Scheme {
  if (!gstin) return 'unregistered';
  return composition ? 'composition' : 'regular';
}

/** Android may kill the app while the gallery is open, so the form is stored until the picker returns. */
export interface InterruptedForm {
  businessId: string | null;
  values: BusinessForm;
  picking: PictureField;
}
