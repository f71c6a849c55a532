import { useState } from 'react';
import { suggestCustomers } from '@/data/parties/customer-list';
import { findLookalikes } from '@/data/parties/customers';
import type { Customer } from '@/domain/parties/customer';
import { wordsFor } from '@/i18n/roles';
import { useRead } from '@/state/use-read';
import { SearchBox } from '@/ui/forms/search-box';
import type { Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { CustomerChips } from './customer-suggestions';

type Props = { from: Customer } & Answers<Customer>;

export function MergeSheet({ from, onDone }: Props) {
  const t = wordsFor(from.role);
  return (
    <Sheet title={t('customers.merge')} onClose={() => onDone(null)}>
      <Text color="secondary">{t('customers.mergeWhich', { name: from.name })}</Text>
      <Candidates from={from} onDone={onDone} />
    </Sheet>
  );
}

// The query's state lives below the sheet. Passed through the sheet it would arrive one render late, and a phone's
// text box would jump back to the older text.
function Candidates({ from, onDone }: Props) {
  const t = wordsFor(from.role);
  const [query, setQuery] = useState('');
  const { data = [] } = useRead(['mergeInto', from.id, query], (db) =>
    query.trim()
      ? suggestCustomers(db, from.businessId, query, undefined, from.role)
      : findLookalikes(db, from.businessId, from, from.role),
  );
  return (
    <>
      <SearchBox autoFocus label={t('customers.search')} value={query} onChangeText={setQuery} />
      <CustomerChips customers={data} except={from.id} onPick={onDone} />
    </>
  );
}
