import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { keepListedProducts } from '@/data/purchases/new-products';
import { AppError, attempt } from '@/domain/base/errors';
import { formatForTyping, formatMoneyShort, joinWithDots } from '@/domain/base/format';
import {
  filledPurchase,
  firstNewRowLike,
  listTotalOf,
  sellingForm,
} from '@/domain/purchases/filled-purchase';
import { includesGst, type MatchedGoods } from '@/domain/purchases/listed-goods';
import type { Draft } from '@/domain/sales/bill';
import { isItem } from '@/domain/sales/charges';
import { taxingOf } from '@/domain/sales/draft';
import type { SupplierList } from '@/exchange/lists/purchase-list';
import { t } from '@/i18n';
import { describeError, describeRowProblem } from '@/i18n/errors';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { Banner } from '@/ui/controls/status';
import { Switch } from '@/ui/forms/choice';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import type { Answers } from '@/ui/overlays/present';
import { Text } from '@/ui/text';
import { ListedRow } from './listed-row';

interface Props extends Answers<Draft> {
  list: SupplierList;
  matched: MatchedGoods[];
  draft: Draft;
}

/** What a supplier's list would put on the purchase, and what it would not. */
export function FillSheet({ list, matched, draft, onDone }: Props) {
  const business = useBusiness();
  const write = useWrite();
  const { total, problems, entries, unusedColumns, sheetName } = list;
  const [rows, setRows] = useState(matched);
  const [gstInclusive, setInclusive] = useState(
    includesGst(entries, listTotalOf({ rows, total })) ?? draft.gstInclusive,
  );
  const form = useSchemaForm(sellingForm, {
    rows: entries.map(({ selling }) => ({ price: selling ? formatForTyping(selling.paise) : '' })),
  });
  const fill = (from: MatchedGoods[]) => filledPurchase(draft, { rows: from, total, gstInclusive }, business);
  const filled = attempt(() => fill(rows));
  const { taxed } = taxingOf(draft, business);
  const replaced = draft.lines.filter(isItem).length;

  const submit = useSubmit(form, async (typed) => {
    if (filled instanceof AppError) throw filled;
    if (rows.length === 0) return onDone(null);
    const prices = typed.rows.map(({ price }) => price);
    onDone(
      fill(await write((tx, moment) => keepListedProducts(tx, business.id, rows, prices, moment))).draft,
    );
  });

  const rowsWhere = (isNew: boolean) =>
    rows.flatMap((row, at) =>
      (row.product === null) !== isNew ? (
        []
      ) : (
        <ListedRow
          key={at}
          row={row}
          onChange={(product) => setRows(rows.map((one) => (one === row ? { ...row, product } : one)))}
        >
          {isNew && firstNewRowLike(rows, row) === at && (
            <TextField
              control={form.control}
              name={`rows.${at}.price`}
              label={t('purchases.list.sellingPriceOf', { name: row.goods.name })}
              keypad="number"
              placeholder="₹"
            />
          )}
        </ListedRow>
      ),
    );

  return (
    <FormSheet
      title={t('purchases.list.title')}
      dirty={form.formState.isDirty}
      submitLabel={rows.length > 0 ? t('purchases.list.fill', { count: rows.length }) : t('common.close')}
      onClose={() => onDone(null)}
      onSubmit={submit}
    >
      {filled instanceof AppError ? (
        <Banner tone="bad" text={describeError(filled)} />
      ) : (
        <Totals {...filled} />
      )}
      {replaced > 0 && <Banner tone="warning" text={t('purchases.list.replaces', { count: replaced })} />}
      {taxed ? (
        <Switch label={t('business.pricesInclude')} value={gstInclusive} onChange={setInclusive} />
      ) : (
        entries.some(({ gstBp }) => gstBp) && <Banner tone="warning" text={t('purchases.list.needsGstin')} />
      )}
      <Part name="unread" hint={t('purchases.list.unreadHint')}>
        {problems.map((problem) => (
          <View accessible key={problem.row}>
            <Text variant="label" color="error">
              {joinWithDots(t('sheets.row', { row: problem.row }), problem.name)}
            </Text>
            <Text variant="small">{describeRowProblem(problem)}</Text>
          </View>
        ))}
      </Part>
      <Part name="new" hint={t('purchases.list.newHint')}>
        {rowsWhere(true)}
      </Part>
      <Part name="matched">{rowsWhere(false)}</Part>
      {sheetName !== null && <Text variant="small">{t('purchases.list.sheet', { name: sheetName })}</Text>}
      {unusedColumns.length > 0 && (
        <Text variant="small">{t('purchases.list.unusedColumns', { names: unusedColumns.join(', ') })}</Text>
      )}
    </FormSheet>
  );
}

function Totals({ ours, theirs, standing }: ReturnType<typeof filledPurchase>) {
  const words = t(`purchases.list.totals.${standing}`, {
    ours: formatMoneyShort(ours),
    theirs: formatMoneyShort(theirs ?? 0),
    gap: formatMoneyShort(Math.abs(ours - (theirs ?? 0))),
  });
  return (
    <Banner
      tone={standing === 'differs' ? 'warning' : standing === 'agrees' ? 'good' : 'neutral'}
      text={words}
    />
  );
}

function Part({
  name,
  hint,
  children,
}: {
  name: 'unread' | 'new' | 'matched';
  hint?: string;
  children: ReactNode[];
}) {
  if (children.length === 0) return null;
  return (
    <>
      <View>
        <Text role="heading" aria-level={2} variant="strong">
          {t(`purchases.list.${name}`, { number: children.length })}
        </Text>
        {hint && <Text variant="small">{hint}</Text>}
      </View>
      {children}
    </>
  );
}
