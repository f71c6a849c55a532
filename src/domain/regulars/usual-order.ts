import { groupsOf } from '@/domain/base/groups';
import type { DraftLine } from '@/domain/sales/bill';

const orderKey = ({ lines }: { lines: Pick<DraftLine, 'productId' | 'name' | 'qtyMilli'>[] }) =>
  lines
    .map(({ productId, name, qtyMilli }) => `${productId ?? name} ${qtyMilli}`)
    .sort()
    .join('\n');

/** The latest bill of the order that comes most often, if any comes twice. The bills are newest first. */
export function usualOf<Order extends Parameters<typeof orderKey>[0]>(bills: Order[]): Order | undefined {
  const groups = groupsOf(bills, orderKey);
  const most = Math.max(2, ...groups.map(({ length }) => length));
  return groups.find(({ length }) => length === most)?.[0];
}
