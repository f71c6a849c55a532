import type { Role } from '@/domain/parties/role';
import { t as appLanguage, type Translate } from '.';

/**
 * Texts for a screen or a document that serves customers and suppliers alike. It takes the customer's keys. A supplier
 * gets the text under the same key in `suppliers.instead`, where there is one.
 */
export function wordsFor(role: Role, t: Translate = appLanguage): Translate {
  if (role !== 'supplier') return t;
  const firstOf = t as unknown as (keys: string[], values?: object) => string;
  const translate = (key: string, values?: object) => firstOf([`suppliers.instead.${key}`, key], values);
  return Object.assign(translate, { tag: t.tag, amountInWords: t.amountInWords }) as unknown as Translate;
}
