import { z } from 'zod';
import {
  gstinField,
  linesField,
  nameField,
  parsedBy,
  phoneField,
  refuse,
  requiredField,
  stateField,
  upiIdField,
} from './fields';
import type { Scheme } from './gst';
import { stateOfGstin } from './gstin';
import { MAX_LENGTH } from './limits';
import { parsePrefix } from './numbering';
import type { StateCode } from './states';
import { parseNextNumber } from './typed-numbers';

/** What a bill says about who sold. Each bill keeps it as it was on the day. */
export interface Seller {
  name: string;
  address: string;
  phone: string;
  gstin: string;
  stateCode: StateCode | null;
  scheme: Scheme;
  footer: string;
}

/** What the owner sets. */
export interface CompanySettings extends Seller {
  billPrefix: string;
  restartEachApril: boolean;
  gstInclusiveDefault: boolean;
  roundToRupee: boolean;
  upiId: string;
}

export interface Company extends CompanySettings {
  id: string;
  archived: boolean;
  /** Which of the company's sellers is the present one. */
  sellerVersion: number;
}

/** Where money is sent. It stays live on saved bills, so that it reaches the current account. */
export interface Payee {
  name: string;
  upiId: string;
  /** A PNG data URI. Null when there is none, or when it cannot be read. */
  qrImage: string | null;
}

export const companyForm = z
  .object({
    name: nameField(MAX_LENGTH.businessName),
    address: linesField(MAX_LENGTH.address),
    phone: phoneField,
    gstin: gstinField,
    stateCode: stateField,
    composition: z.boolean(),
    /** Starts unchosen: a wrong guess either overcharges an MRP or costs the owner the tax. */
    gstInclusiveDefault: z.boolean().nullable(),
    billPrefix: parsedBy(parsePrefix),
    nextNumber: requiredField(parseNextNumber),
    restartEachApril: z.boolean(),
    roundToRupee: z.boolean(),
    footer: linesField(MAX_LENGTH.footer),
    upiId: upiIdField,
    qrImage: z.string().nullable(),
  })
  .superRefine((form, context) => {
    if (!form.gstin) return;
    if (!form.address) refuse(context, 'address', 'addressRequired');
    if (!form.composition && form.gstInclusiveDefault === null)
      refuse(context, 'gstInclusiveDefault', 'gstModeRequired');
  })
  .transform(({ composition, ...form }) => ({
    ...form,
    scheme: schemeOf(form.gstin, composition),
    stateCode: stateOfGstin(form.gstin) ?? form.stateCode,
    gstInclusiveDefault: form.gstInclusiveDefault ?? false,
  }));

export type CompanyForm = z.input<typeof companyForm>;
export type CompanyInput = z.output<typeof companyForm>;

export const BLANK_COMPANY_FORM: CompanyForm = {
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
  footer: '',
  upiId: '',
  qrImage: null,
};

export function companyFormOf({ scheme, nextNumber, ...company }: CompanyInput): CompanyForm {
  return {
    ...company,
    composition: scheme === 'composition',
    gstInclusiveDefault: scheme === 'regular' ? company.gstInclusiveDefault : null,
    nextNumber: String(nextNumber),
  };
}

function schemeOf(gstin: string, composition: boolean): Scheme {
  if (!gstin) return 'unregistered';
  return composition ? 'composition' : 'regular';
}

export function sellerOf({ name, address, phone, gstin, stateCode, scheme, footer }: Seller): Seller {
  return { name, address, phone, gstin, stateCode, scheme, footer };
}

export const chargesGst = (seller: Pick<Seller, 'scheme'>): boolean => seller.scheme === 'regular';

/** Android may kill the app while the gallery is open, so the form is stored until the picker returns. */
export interface InterruptedForm {
  companyId: string | null;
  values: CompanyForm;
}
