import { useState } from 'react';
import { findLookalikes, suggestCustomers } from '@/data/parties/customers';
import type { Customer } from '@/domain/parties/customer';
import { t } from '@/i18n';
import { useRead } from '@/state/use-read';
import { SearchBox } from '@/ui/forms/search-box';
import type { Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { CustomerChips } from './customer-suggestions';

type Props = { from: Customer } & Answers<Customer>;

export function MergeSheet({ from, onDone }: Props) {
  return (
    <Sheet title={t('customers.merge')} onClose={() => onDone(null)}>
      <Text color="secondary">{t('customers.mergeWhich', { name: from.name })}</Text>
      <Candidates from={from} onDone={onDone} />
    </Sheet>
  );
}

// Typed text is kept inside the sheet. From outside it arrives a draw late, and a phone puts the old text back.
function Candidates({ from, onDone }: Props) {
  const [query, setQuery] = useState('');
  const { data = [] } = useRead(['mergeInto', from.id, query], (db) =>
    query.trim() ? suggestCustomers(db, from.businessId, query) : findLookalikes(db, from.businessId, from),
  );
  return (
    <>
      <SearchBox autoFocus label={t('customers.search')} value={query} onChangeText={setQuery} />
      <CustomerChips customers={data} except={from.id} onPick={onDone} />
    </>
  );
}
