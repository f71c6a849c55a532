import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { SavedBill } from '@/data/sales/bills';
import { partsOf, type Day } from '@/domain/base/dates';
import { joinWithDots, formatMoneyShort, formatPercent, formatPhone } from '@/domain/base/format';
import { firstCharacters } from '@/domain/base/text';
import { hasOrder, type Draft } from '@/domain/sales/bill';
import { isWithSupplier, rulesOf } from '@/domain/sales/kinds';
import { placeOfSupplyOf } from '@/domain/sales/place-of-supply';
import type { Discount } from '@/domain/totals';
import { AccountNote } from '@/features/customers';
import { t } from '@/i18n';
import { formatDay, formatDayShort } from '@/i18n/dates';
import { wordsFor } from '@/i18n/roles';
import { useBusiness } from '@/state/setup';
import { useToday } from '@/state/use-today';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { useReopenSheet } from '../draft-sheets';
import type { DraftActions, DraftDetails } from '../use-draft';
import { askForBuyer } from './customer-sheet';
import { DetailsSheet, type DetailsAnswer } from './details-sheet';
import { DiscountSheet } from './discount-sheet';

/** As long as a GST invoice's number may be. */
const NUMBER_SHOWN = 16;

interface Props {
  /** Without its lines, so that a tap on a tile does not redraw these. */
  draft: DraftDetails;
  actions: DraftActions;
  /** The saved bill that is being edited. */
  revising: SavedBill | null;
  onAddCharge(): void;
}

/** What the simplest bill does not need, each one tap away. */
export const DetailChips = memo(function DetailChips({ draft, actions, revising, onAddCharge }: Props) {
  const today = useToday();
  const business = useBusiness();
  const open = useAction(async (question: () => Promise<Partial<Draft> | null>) =>
    actions.change((await question()) ?? {}),
  );
  const name = draft.customerName || formatPhone(draft.customerPhone) || draft.customerGstin;
  const words = wordsFor(rulesOf(draft).role);
  const place = isWithSupplier(draft) ? null : placeOfSupplyOf(draft, business);
  const notablePlace = place !== business.stateCode || draft.placeOfSupply ? place : null;
  const customer =
    name &&
    joinWithDots(name, draft.sez && t('editor.sezShort'), notablePlace && t(`states.${notablePlace}`));
  const detailsLabel = t('editor.dateAndMore');
  const { sheets, current } = actions;
  const openers = {
    customer: () => open(() => askForBuyer(actions)),
    discount: () =>
      open(() =>
        sheets.present<Pick<Draft, 'discount'>>({ name: 'discount' }, (onDone) => (
          <DiscountSheet draft={current()} onDone={onDone} />
        )),
      ),
    details: () =>
      open(async () => {
        const answer = await sheets.present<DetailsAnswer>({ name: 'details' }, (onDone) => (
          <DetailsSheet title={detailsLabel} draft={current()} revising={revising} onDone={onDone} />
        ));
        if (answer?.addCharge) onAddCharge();
        return answer?.details ?? null;
      }),
  };
  useReopenSheet(sheets, openers);

  return (
    <Row wrap style={styles.chips}>
      <Chip
        grow
        label={words('editor.customer')}
        blank={words('editor.addCustomer')}
        value={customer}
        onPress={openers.customer}
      />
      <Chip label={t('editor.discount')} value={discountWords(draft.discount)} onPress={openers.discount} />
      <Chip
        label={detailsLabel}
        value={
          joinWithDots(
            firstCharacters(draft.supplierNumber ?? '', NUMBER_SHOWN),
            dayWords(draft.date, today),
          ) || (draft.notes || draft.supplierTotal || notablePlace || hasOrder(draft) ? detailsLabel : '')
        }
        onPress={openers.details}
      />
      <AccountNote bill={draft} />
    </Row>
  );
});

/** Blank for today. */
function dayWords(day: Day | null, today: Day): string {
  if (day === null || day === today) return '';
  return partsOf(day).year === partsOf(today).year ? formatDayShort(day) : formatDay(day);
}

function discountWords(discount: Discount): string {
  if (discount.type === 'none') return '';
  return t('editor.off', {
    percent:
      discount.type === 'percent' ? formatPercent(discount.basisPoints) : formatMoneyShort(discount.paise),
  });
}

function Chip({
  label,
  blank = label,
  value,
  grow,
  onPress,
}: {
  label: string;
  blank?: string;
  value: string;
  grow?: boolean;
  onPress(): void;
}) {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={value || blank}
      onPress={onPress}
      style={[
        styles.chip,
        grow && layout.grow,
        grow && value !== '' && styles.cut,
        value !== '' && styles.set,
      ]}
    >
      <Text variant="smallLabel" color={value ? 'primary' : 'ink'} numberOfLines={1}>
        {value || blank}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: space.m, paddingBottom: space.s },
  chip: {
    paddingHorizontal: space.xs + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  // A long name is cut short, so that it does not push the other chips onto a second row.
  cut: { flexBasis: 92 },
  set: { borderColor: colors.primary, backgroundColor: colors.tint },
});
