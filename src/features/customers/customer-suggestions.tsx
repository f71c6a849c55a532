import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { suggestCustomers } from '@/data/parties/customer-list';
import { findLookalikes, findSamePerson, type ShownCustomer } from '@/data/parties/customers';
import { joinWithDots, formatPhone } from '@/domain/base/format';
import { nameKey, type Customer } from '@/domain/parties/customer';
import type { Role } from '@/domain/parties/role';
import { balanceWords } from '@/features/shared/payment-status';
import { t } from '@/i18n';
import { wordsFor } from '@/i18n/roles';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { Touchable } from '@/ui/controls/touchable';
import { ask } from '@/ui/overlays/dialog';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { nameWithPhone, phoneOrNone } from './customer-words';

/** Enough for an office pantry to find each of its tabs without typing. */
const TABS_OFFERED = 30;
const FEW = 4;

/**
 * Who to offer for part of a name or of a phone number. For a due the regulars come first, and `startTyping`
 * is called only if there are none, since the keyboard would hide them.
 */
export function useSuggestions(
  query: string,
  forDue: boolean,
  startTyping: () => void,
  role: Role = 'customer',
): ShownCustomer[] {
  const { id } = useBusiness();
  const regulars = useRead(['regulars', id, forDue, role], (db) =>
    suggestCustomers(db, id, '', forDue ? TABS_OFFERED : undefined, role),
  ).data;
  const typed = query.trim();
  const matches = useRead(['suggestions', id, typed, role], async (db) =>
    typed ? suggestCustomers(db, id, typed, undefined, role) : null,
  ).data;
  const noRegulars = forDue && regulars?.length === 0;
  const focus = useEffectEvent(startTyping);
  useEffect(() => {
    if (noRegulars) focus();
  }, [noRegulars]);
  return matches ?? regulars ?? [];
}

interface Props {
  customers: ShownCustomer[];
  /** One who should not be offered. */
  except?: string | null;
  onPick(customer: Customer): void;
}

export function CustomerChips({ customers, except, onPick }: Props) {
  const offered = customers.filter((customer) => customer.id !== except);
  if (offered.length === 0) return null;
  return (
    <View style={styles.chips}>
      {offered.map((customer) => {
        // Among many, a phone number is shown only to tell namesakes apart, so that more fit in a row.
        const hasNamesake =
          customer.hasNamesake ||
          customers.some((other) => other !== customer && nameKey(other.name) === nameKey(customer.name));
        const phone = hasNamesake
          ? phoneOrNone(customer.phone)
          : offered.length <= FEW && formatPhone(customer.phone);
        const detail = joinWithDots(phone, balanceWords(customer.balance));
        return (
          <Touchable
            key={customer.id}
            aria-label={t('customers.use', { name: customer.name })}
            accessibilityHint={detail}
            onPress={() => onPick(customer)}
            style={styles.chip}
          >
            <Text variant="smallLabel" color="primary" numberOfLines={2}>
              {customer.name}
            </Text>
            {detail ? <Text variant="small">{detail}</Text> : null}
          </Touchable>
        );
      })}
    </View>
  );
}

/**
 * Who a typed name is: someone known, or `new`. The owner is asked about lookalikes, apart from one whom they have
 * `ruledOut`. Null if they back out.
 */
export function useWhoIs(role: Role = 'customer') {
  const database = useDatabase();
  const { id } = useBusiness();
  return async (
    person: Pick<Customer, 'name' | 'phone'>,
    ruledOut: string | null = null,
  ): Promise<Customer | 'new' | null> => {
    const same = await database.read((db) => findSamePerson(db, id, person, role));
    if (same) return same;
    const alike = (await database.read((db) => findLookalikes(db, id, person, role))).filter(
      (known) => known.id !== ruledOut,
    );
    if (alike.length === 0) return 'new';
    const words = wordsFor(role);
    const answer = await ask({
      title: words('customers.sameTitle'),
      body: words('customers.sameBody', { name: person.name || formatPhone(person.phone) }),
      choices: [
        ...alike.map((known) => ({
          answer: known.id,
          label:
            nameKey(known.name) === nameKey(person.name)
              ? nameWithPhone(known)
              : joinWithDots(known.name, formatPhone(known.phone)),
        })),
        { answer: 'new', label: words('customers.someoneNew'), kind: 'outlined' },
      ],
    });
    return answer === 'new' ? answer : (alike.find((known) => known.id === answer) ?? null);
  };
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
});
