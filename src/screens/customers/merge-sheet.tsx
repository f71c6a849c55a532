import { useState } from 'react';
import type { Customer } from '@/domain/customer';
import { t } from '@/i18n';
import type { Answers } from '@/ui/present';
import { SearchBox } from '@/ui/search-box';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { CustomerSuggestions } from '@/widgets/customer-suggestions';

export function MergeSheet({ from, onDone }: { from: Customer } & Answers<Customer>) {
  const [query, setQuery] = useState('');
  return (
    <Sheet title={t('customers.merge')} onClose={() => onDone(null)}>
      <Text color="secondary">{t('customers.mergeWhich', { name: from.name })}</Text>
      <SearchBox autoFocus label={t('customers.search')} value={query} onChangeText={setQuery} />
      <CustomerSuggestions query={query} except={from.id} onPick={onDone} />
    </Sheet>
  );
}
