import type { Company } from '@/domain/company';
import type { Customer } from '@/domain/customer';
import { formatMoneyShort } from '@/domain/format';
import { billWords } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { message } from './message';
import { upiLineOf } from './payment-view';

export function reminderText(customer: Customer, company: Company): string {
  const t = billWords(company);
  const { name, balance, dueSince } = customer;
  const words = {
    name,
    shop: company.name,
    amount: formatMoneyShort(balance),
    day: dueSince && formatDay(dueSince, t),
  };
  return message([t('account.reminder', words)], [upiLineOf(company, t), t('account.thanks')]);
}
