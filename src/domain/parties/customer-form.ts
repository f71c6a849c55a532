import { z } from 'zod';
import { linesField, nameField, optionalField, phoneField } from '@/domain/base/fields';
import { formatForTyping } from '@/domain/base/format';
import { MAX_LENGTH } from '@/domain/base/limits';
import { parseAmount } from '@/domain/base/typed-numbers';
import { buyerGstinField } from '@/domain/gst/fields';
import { creditDaysField } from '@/domain/sales/due-date-form';
import type { CustomerDetails } from './customer';

export const customerForm = z
  .object({
    name: nameField(MAX_LENGTH.customerName),
    phone: phoneField,
    gstin: buyerGstinField,
    sez: z.boolean(),
    creditDays: creditDaysField,
    address: linesField(MAX_LENGTH.address),
    opening: optionalField(parseAmount, 0),
    openingIsAdvance: z.boolean(),
  })
  .transform(({ opening, openingIsAdvance, ...rest }): CustomerDetails => ({
    ...rest,
    sez: rest.sez && rest.gstin !== '',
    opening: openingIsAdvance ? 0 - opening : opening,
  }));

export function customerFormOf({
  name,
  phone,
  gstin,
  address,
  opening,
  creditDays,
  sez,
}: CustomerDetails): z.input<typeof customerForm> {
  return {
    name,
    phone,
    gstin,
    address,
    opening: opening ? formatForTyping(opening) : '',
    openingIsAdvance: opening < 0,
    creditDays: String(creditDays ?? ''),
    sez,
  };
}
