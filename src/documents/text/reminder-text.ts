import { upiLineOf } from '@/documents/views/payment-view';
import { formatMoneyShort } from '@/domain/base/format';
import { isolate } from '@/domain/base/text';
import type { Business } from '@/domain/business/business';
import type { Customer } from '@/domain/parties/customer';
import type { Overdue } from '@/domain/sales/due-date';
import { billWords } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { message } from './message';

export function reminderText(customer: Customer, business: Business, overdue: Overdue | null = null): string {
  const t = billWords(business);
  const { name, balance, dueSince } = customer;
  const words = {
    name: isolate(name),
    business: isolate(business.name),
    amount: formatMoneyShort(balance),
    day: dueSince && formatDay(dueSince, t),
  };
  const late =
    overdue &&
    t('account.overdue', { amount: formatMoneyShort(overdue.paise), day: formatDay(overdue.since, t) });
  return message([t('account.reminder', words), late], [upiLineOf(business, t), t('account.thanks')]);
}
