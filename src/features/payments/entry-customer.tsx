import { useState } from 'react';
import { entryKindOf, roleOfEntry } from '@/domain/money/entry';
import type { Customer } from '@/domain/parties/customer';
import type { Role } from '@/domain/parties/role';
import { CustomerChips, useSuggestions } from '@/features/customers';
import { wordsFor } from '@/i18n/roles';
import { Button } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { Banner } from '@/ui/controls/status';
import { Touchable } from '@/ui/controls/touchable';
import { Field, fieldBox } from '@/ui/forms/field';
import { SearchBox } from '@/ui/forms/search-box';
import { layout, Row } from '@/ui/layout';
import { present, type Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import type { EntryPage } from './read-entry';

interface Props {
  page: EntryPage;
  /** Null where the bill names nobody. */
  value: Customer | null;
  onChange(customer: Customer | null): void;
}

/** Whose entry it is, and what giving it to someone else will do to its bill. */
export function EntryCustomer({ page, value, onChange }: Props) {
  const role = roleOfEntry(page.entry);
  const t = wordsFor(role);
  const name = value?.name ?? t('common.cashCustomer');
  const warning = effectOnBill(page, value);
  const pick = useAction(async () => {
    const picked = await present<Customer | 'cash'>((onDone) => (
      <PickSheet
        role={role}
        except={value?.id}
        offersCash={value !== null && page.bill?.customerId === null}
        onDone={onDone}
      />
    ));
    if (picked) onChange(picked === 'cash' ? null : picked);
  });
  return (
    <Field label={t('editor.customer')}>
      <Touchable aria-label={`${t('editor.customer')}: ${name}`} onPress={pick} style={fieldBox}>
        <Row>
          <Text style={layout.fill}>{name}</Text>
          <Icon name="down" />
        </Row>
      </Touchable>
      {warning && <Banner tone="warning" text={warning} />}
    </Field>
  );
}

function effectOnBill({ entry, bill }: EntryPage, to: Customer | null): string | null {
  const partyId = to?.id ?? null;
  if (!bill || partyId === entry.partyId) return null;
  const t = wordsFor(roleOfEntry(entry));
  const names = { number: bill.number, name: to?.name };
  if (partyId === bill.customerId) return t('entry.returnsToBill', names);
  if (entry.purpose !== 'bill') return null;
  return t(entryKindOf(entry) === 'refund' ? 'entry.refundLeavesBill' : 'entry.leavesBill', names);
}

function PickSheet({
  role,
  except,
  offersCash,
  onDone,
}: { role: Role; except?: string; offersCash: boolean } & Answers<Customer | 'cash'>) {
  const t = wordsFor(role);
  const [query, setQuery] = useState('');
  const found = useSuggestions(query, false, () => undefined, role).filter(({ id }) => id !== except);
  return (
    <Sheet title={t('entry.whose')} onClose={() => onDone(null)}>
      <SearchBox label={t('customers.search')} value={query} onChangeText={setQuery} />
      <CustomerChips customers={found} onPick={onDone} />
      {found.length === 0 && <Text color="secondary">{t('entry.nobodyElse')}</Text>}
      {offersCash && (
        <Button kind="outlined" label={t('common.cashCustomer')} onPress={() => onDone('cash')} />
      )}
    </Sheet>
  );
}
