import { useEffect, useId, useRef } from 'react';
import { getProduct } from '@/data/products/products';
import { formatForTyping } from '@/domain/base/format';
import type { Product } from '@/domain/products/product';
import { BLANK_ITEM_FORM, itemFormOf } from '@/domain/products/product-form';
import {
  stockedProductForm,
  stockFieldsOf,
  type StockedProductForm,
  type StockedProductInput,
} from '@/domain/stock/stock-forms';
import { useRead } from '@/state/use-read';
import { useSchemaForm, type Form } from '@/ui/forms/form';

export type ProductForm = Form<StockedProductForm, StockedProductInput>;

/** The stock and the cost can change under the open form, on the stock page. Unless they were typed in, they follow. */
export function useProductForm(existing: Product | null) {
  const id = existing?.id;
  // A key of its own, so that it never starts from what an earlier visit read.
  const { data } = useRead([useId()], async (db) => (id ? getProduct(db, id) : null));
  const current = data ?? existing;
  const shown = stockFieldsOf(current);
  const form = useSchemaForm(stockedProductForm(shown), {
    ...(existing ? itemFormOf(existing) : BLANK_ITEM_FORM),
    barcode: existing?.barcode ?? '',
    category: existing?.category ?? '',
    discountBp: existing?.discountBp ? formatForTyping(existing.discountBp) : '',
    ...shown,
  });
  useFollowing(form, 'inStock', shown.inStock);
  useFollowing(form, 'costPaise', shown.costPaise);
  return { form, current };
}

function useFollowing(form: ProductForm, name: 'inStock' | 'costPaise', shown: string) {
  const { getValues, setValue, resetField } = form;
  const before = useRef(shown);
  useEffect(() => {
    const [typed, wasShown] = [getValues(name), before.current];
    if (wasShown === shown) return;
    before.current = shown;
    resetField(name, { defaultValue: shown });
    setValue(name, typed === wasShown ? shown : typed, { shouldDirty: true });
  }, [getValues, setValue, resetField, name, shown]);
}
