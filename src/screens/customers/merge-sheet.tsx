import { useState } from 'react';
import { findLookalikes, suggestCustomers } from '@/data/customers';
import type { Customer } from '@/domain/customer';
import { t } from '@/i18n';
import { useRead } from '@/state/use-read';
import type { Answers } from '@/ui/present';
import { SearchBox } from '@/ui/search-box';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { CustomerChips } from '@/widgets/customer-suggestions';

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
    query.trim() ? suggestCustomers(db, from.companyId, query) : findLookalikes(db, from.companyId, from),
  );
  return (
    <>
      <SearchBox autoFocus label={t('customers.search')} value={query} onChangeText={setQuery} />
      <CustomerChips customers={data} except={from.id} onPick={onDone} />
    </>
  );
}
