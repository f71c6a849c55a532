import { attempt } from '@/domain/base/errors';
import { formatAmount } from '@/domain/base/format';
import { encodeForLink, firstCharacters } from '@/domain/base/text';
import { parseUpiId } from '@/domain/base/upi-id';

/** An account, as a payment QR names it. */
export interface UpiAccount {
  upiId: string;
  /** The four digits of a merchant's category (`mc`). Blank for a personal account. */
  merchantCode: string;
}

export interface UpiCode extends UpiAccount {
  /** Such a code was made for one payment, and would ask every customer for that sum. */
  hasAmount: boolean;
  /** A bank may give many shops one UPI ID, and tell them apart by this reference, which only their own QR carries. */
  hasReference: boolean;
}

export const TRIAL_PAISE = 100;
/** Payment apps show the bank's name for the account anyway, and a long name makes the QR too fine to print. */
const NAME_CHARACTERS = 25;
/** The National Payments Corporation of India, as a Bharat QR names it. */
const NPCI = 'A000000524';

export const sameUpiId = (a: string, b: string): boolean => a.trim().toLowerCase() === b.trim().toLowerCase();

/** What a `upi://pay` link or a Bharat QR says. Null for any other text, or when it names no one account. */
export function parseUpiCode(text: string): UpiCode | null {
  const { pa = '', mc = '', am = '', reference } = linkFields(text.trim()) ?? bharatFields(text.trim()) ?? {};
  const upiId = attempt(() => parseUpiId(pa));
  if (typeof upiId !== 'string') return null;
  return {
    upiId,
    merchantCode: /^\d{4}$/.test(mc) ? mc : '',
    hasAmount: /[1-9]/.test(am),
    hasReference: Boolean(reference),
  };
}

type Fields = Partial<Record<'pa' | 'mc' | 'am' | 'reference', string>>;

function linkFields(text: string): Fields | null {
  const query = /^upi:\/\/pay\/?\?(.*)$/is.exec(text)?.[1];
  if (!query) return null;
  // Not split at `#`, and only these three are decoded: shops' names come with bare `#`, `%` and `&`.
  const valuesOf = (name: string) =>
    [...query.matchAll(new RegExp(`(?:^|&(?:amp;)?)${name}=([^&]*)`, 'gi'))].map(([, value = '']) =>
      value.replace(/%([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16))),
    );
  const [pa = '', ...others] = valuesOf('pa');
  if (others.some((other) => !sameUpiId(other, pa))) return null;
  return { pa, mc: valuesOf('mc')[0], am: valuesOf('am').join() };
}

function bharatFields(text: string): Fields | null {
  if (!text.startsWith('000201')) return null;
  const tags = readTags(text);
  const account = readTags(tags.get('26') ?? '');
  if (!account.get('00')?.startsWith(NPCI)) return null;
  const [upi, more] = [readTags(tags.get('27') ?? ''), readTags(tags.get('62') ?? '')];
  // UPI's own reference, or else the label of a store, a reference or a terminal. `***` leaves one to the payer.
  const reference = [upi.get('01'), ...['03', '05', '07'].map((tag) => more.get(tag))].find(
    (value) => value && value !== '***',
  );
  return { pa: account.get('01'), mc: tags.get('52'), am: tags.get('54'), reference };
}

/** Each value follows two digits of tag and two of length. Reading stops at the first that is broken. */
function readTags(text: string): Map<string, string> {
  const tags = new Map<string, string>();
  for (let at = 0; /^\d{4}$/.test(text.slice(at, at + 4));) {
    const end = at + 4 + Number(text.slice(at + 2, at + 4));
    if (end > text.length) break;
    tags.set(text.slice(at, at + 2), text.slice(at + 4, end));
    at = end;
  }
  return tags;
}

/** Written out, since payment apps want `@` bare and spaces as `%20`, and `URLSearchParams` gives neither. */
export function upiLink(payee: UpiAccount & { name: string }, paise: number | null, billNumber = ''): string {
  const { upiId, merchantCode, name } = payee;
  const fields = {
    pn: firstCharacters(name, NAME_CHARACTERS).trim(),
    mc: merchantCode,
    tr: merchantCode && billNumber,
    am: paise === null ? '' : formatAmount(paise).replaceAll(',', ''),
    cu: 'INR',
    tn: billNumber,
  };
  const rest = Object.entries(fields).map(([key, value]) => value && `&${key}=${encodeForLink(value)}`);
  return `upi://pay?pa=${upiId}${rest.join('')}`;
}
