import type { BillView, Row } from '@/documents/views/types';

export const rowText = ({ label, value }: Row): string => `${label}: ${value}`;

/**
 * The details that a GST bill must carry even in a narrow layout. The amount in words is labelled as the total,
 * because it is printed after the balance due and could be taken for that.
 */
export const smallPrint = ({ total, amountInWords, facts }: BillView): string[] =>
  [{ label: total.label, value: amountInWords }, ...facts].map(rowText);

/** Paragraphs of lines, leaving out whatever is blank. */
export function message(...paragraphs: (string | false | null | undefined)[][]): string {
  return paragraphs
    .map((paragraph) => paragraph.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
