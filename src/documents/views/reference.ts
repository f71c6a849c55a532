// Parts of a bill's head, arranged for the layouts that the page and the picture both draw.
import { joinWithDots } from '@/domain/base/format';
import type { BillView, Row } from './types';

export const referenceOf = ({ labels, number, date }: BillView): Row[] => [
  { label: labels.number, value: number },
  { label: labels.date, value: date },
];

/** The buyer and the ship-to address, each as one line. */
export const partyLines = ({ labels, buyer, shipTo }: BillView): Row[] => [
  { label: labels.buyer, value: joinWithDots(buyer.name, ...buyer.details) },
  ...(shipTo ? [{ label: shipTo.label, value: joinWithDots(...shipTo.details) }] : []),
];

export const inTwos = (rows: Row[]): Row[][] =>
  rows.flatMap((_, index) => (index % 2 === 0 ? [rows.slice(index, index + 2)] : []));
