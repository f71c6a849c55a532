import { useWatch } from 'react-hook-form';
import { changeSellingPrice, listCostRises } from '@/data/purchases/cost-rises';
import { formatForTyping, formatMoneyShort, formatPercent } from '@/domain/base/format';
import { chargesGst, type Business } from '@/domain/business/business';
import { isPieces, type Product } from '@/domain/products/product';
import { itemForm } from '@/domain/products/product-form';
import { priceKeepingMargin, type CostRise } from '@/domain/purchases/cost-rise';
import { marginOf } from '@/domain/stock/margin';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { TextField } from '@/ui/forms/field';
import { Fold } from '@/ui/forms/fold';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { layout, Row } from '@/ui/layout';
import { notify, showError } from '@/ui/overlays/notice';
import { present, type Answers } from '@/ui/overlays/present';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

/** Offers a new selling price for each product that this purchase made dearer. Leaving it alone is the other answer. */
export function CostRises({ purchaseId }: { purchaseId: string }) {
  const rises = useRead(['costRises', purchaseId], (db) => listCostRises(db, purchaseId)).data ?? [];
  const [first, ...others] = rises.map((rise) => <Offer key={rise.product.id} rise={rise} />);
  return (
    <>
      {first}
      {others.length > 0 && <Fold label={t('purchases.rise.more', { count: others.length })}>{others}</Fold>}
    </>
  );
}

function marginWords(product: Product, business: Business, cost: number): string {
  const { paise, bp } = marginOf(product, business, cost) ?? { paise: 0, bp: 0 };
  return t(paise < 0 ? 'purchases.rise.loss' : 'purchases.rise.margin', {
    price: formatMoneyShort(product.ratePaise),
    amount: formatMoneyShort(Math.abs(paise)),
    percent: formatPercent(Math.round(Math.abs(bp) / 10) * 10),
  });
}

function Offer({ rise }: { rise: CostRise }) {
  const { product, was, now } = rise;
  const { name, unit } = product;
  const business = useBusiness();
  const write = useWrite();
  const offered = priceKeepingMargin(rise);
  const sellAt = (paise: number) =>
    write((tx, moment) => changeSellingPrice(tx, product.id, paise, moment.now));

  const take = useAction(async (paise: number | null) => {
    if (paise === null) return;
    await sellAt(paise);
    notify(t('purchases.rise.changed', { name, price: formatMoneyShort(paise) }), {
      label: t('common.undo'),
      onPress: () => void sellAt(product.ratePaise).catch(showError),
    });
  });
  const type = useAction(async () =>
    take(await present<number>((onDone) => <PriceSheet rise={rise} offered={offered} onDone={onDone} />)),
  );

  const per = isPieces(unit) ? '' : `/${unit}`;
  return (
    <Banner
      tone="warning"
      text={t('purchases.rise.title', { name, now: formatMoneyShort(now) + per, was: formatMoneyShort(was) })}
    >
      <Text variant="small">
        {[
          marginWords(product, business, now),
          chargesGst(business) && product.gstBp && t('purchases.rise.withoutGst'),
          product.fixedInclusive && t('purchases.rise.mrp'),
        ]
          .filter(Boolean)
          .join(' ')}
      </Text>
      <Row wrap>
        <Button
          kind="outlined"
          label={t('purchases.rise.take', { price: formatMoneyShort(offered) })}
          onPress={() => take(offered)}
          style={layout.grow}
        />
        <Button kind="plain" label={t('purchases.rise.other')} onPress={type} />
      </Row>
    </Banner>
  );
}

const priceForm = itemForm.pick({ ratePaise: true });

function PriceSheet({ rise, offered, onDone }: { rise: CostRise; offered: number } & Answers<number>) {
  const business = useBusiness();
  const form = useSchemaForm(priceForm, { ratePaise: formatForTyping(offered) });
  const typed = priceForm.safeParse(useWatch({ control: form.control })).data;
  const submit = useSubmit(form, ({ ratePaise }) => onDone(ratePaise));
  return (
    <FormSheet
      title={rise.product.name}
      dirty={form.formState.isDirty}
      submitLabel={t('purchases.rise.save')}
      onClose={() => onDone(null)}
      onSubmit={submit}
    >
      <TextField
        control={form.control}
        name="ratePaise"
        label={t('purchases.sellingPrice')}
        hint={typed?.ratePaise ? marginWords({ ...rise.product, ...typed }, business, rise.now) : undefined}
        keypad="number"
        autoFocus
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
