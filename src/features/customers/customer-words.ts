import { formatPhone, joinWithDots } from '@/domain/base/format';
import type { Customer } from '@/domain/parties/customer';
import { t } from '@/i18n';

export const phoneOrNone = (phone: string): string => formatPhone(phone) || t('customers.noPhone');

/** A name that can be told from a namesake's. */
export const nameWithPhone = ({ name, phone }: Pick<Customer, 'name' | 'phone'>): string =>
  joinWithDots(name, phoneOrNone(phone));
