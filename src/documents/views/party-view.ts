// The seller and the buyer, as a bill and a statement print them.
import { formatPhone } from '@/domain/base/format';
import { searchKey } from '@/domain/base/text';
import type { Seller } from '@/domain/business/business';
import { isUin } from '@/domain/gst/gstin';
import type { StateCode } from '@/domain/gst/states';
import type { Translate } from '@/i18n';
import type { BillView, Party } from './types';

export const stateWithCode = (code: StateCode, t: Translate) => `${t(`states.${code}`)} (${code})`;
const gstinLine = (gstin: string, t: Translate) =>
  gstin && t(isUin(gstin) ? 'document.uin' : 'document.gstin', { gstin });

function contactLines(address: string, phone: string, t: Translate): string[] {
  return [...address.split('\n'), phone && t('document.phone', { phone: formatPhone(phone) })].filter(
    Boolean,
  );
}

export function sellerView({ name, address, phone, gstin, stateCode }: Seller, t: Translate): Party {
  const lacksState = gstin && stateCode && !searchKey(address).includes(searchKey(t(`states.${stateCode}`)));
  // The state and its code move to the next line together.
  const fullAddress = lacksState
    ? `${address.replace(/[,.]$/, '')}, ${stateWithCode(stateCode, t).replace(' (', '\u00a0(')}`
    : address;
  return { name, details: contactLines(fullAddress, phone, t), gstin: gstinLine(gstin, t) || null };
}

export function buyerView(
  name: string,
  { address, phone, gstin }: Pick<Seller, 'address' | 'phone' | 'gstin'>,
  t: Translate,
): BillView['buyer'] {
  return { name, details: [...contactLines(address, phone, t), gstinLine(gstin, t)].filter(Boolean) };
}
