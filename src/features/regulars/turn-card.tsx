import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sumOf } from '@/domain/base/amounts';
import { formatMoneyShort, formatPhone } from '@/domain/base/format';
import type { Turn } from '@/domain/regulars/round';
import { UnmarkedSheet } from '@/features/payments';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { layout, Row, Stack } from '@/ui/layout';
import { present } from '@/ui/overlays/present';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import type { TurnMessage } from './read-message';

export function Card({ children }: { children: ReactNode }) {
  return (
    <Stack aria-live="polite" gap="xs" style={styles.card}>
      {children}
    </Stack>
  );
}

interface Props {
  turn: Turn;
  /** "4 of 25" */
  position: string;
  amount: string;
  message: TurnMessage;
  onPdf(): void;
}

/** Whose turn it is, and what they will get. */
export function TurnCard({ turn, position, amount, message: { phone, gist, pdf, unmarked }, onPdf }: Props) {
  const mark = useAction(() => present<true>((onDone) => <UnmarkedSheet bills={unmarked} onDone={onDone} />));
  const owed = formatMoneyShort(sumOf(unmarked, (bill) => bill.owed));
  return (
    <Card>
      <Text variant="smallLabel" color="primary">
        {position}
      </Text>
      <Row wrap style={layout.between}>
        <Text variant="title" style={layout.half}>
          {turn.name}
        </Text>
        <Text variant="strong">{amount}</Text>
      </Row>
      {unmarked.length > 0 && (
        <Banner tone="warning" text={t('customers.unmarked', { count: unmarked.length, amount: owed })}>
          <Button kind="outlined" label={t('customers.markThem')} onPress={mark} />
        </Banner>
      )}
      <Text variant="small" numberOfLines={4}>
        {gist.join('\n')}
      </Text>
      <Row wrap style={layout.between}>
        <Text variant="small" color={phone ? 'secondary' : 'warning'} style={layout.half}>
          {phone ? formatPhone(phone) : t('sending.noPhone')}
        </Text>
        {pdf && <Button kind="outlined" label={t('preview.pdf')} onPress={onPdf} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, borderRadius: radius.card, backgroundColor: colors.tint },
});
