import { formatQuantity } from '@/domain/base/format';
import { isPieces } from '@/domain/products/product';
import type { Dish } from '@/domain/sales/bill';
import type { KitchenOrder } from '@/domain/sales/tables';
import { t } from '@/i18n';
import { tableName } from '@/i18n/table-name';
import { quantityWithUnit } from './line-view';

export interface DishView {
  name: string;
  quantity: string;
  note: string;
}

/** It has no prices, and is in the app's language, since no customer reads it. */
export interface KitchenView {
  table: string;
  cook: DishView[];
  cancel: DishView[];
}

const dishView = (dish: Dish): DishView => ({
  name: dish.name,
  quantity: isPieces(dish.unit) ? formatQuantity(dish.qtyMilli) : quantityWithUnit(dish, t),
  note: dish.note,
});

export function kitchenView({ table, cook, cancel }: KitchenOrder): KitchenView {
  return { table: tableName(table), cook: cook.map(dishView), cancel: cancel.map(dishView) };
}
