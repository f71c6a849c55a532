import type { BillView, Row } from '@/documents/views/types';

export const rowText = ({ label, value }: Row): string => `${label}: ${value}`;

/** What a narrow GST bill must also say. The words are named as the total's, since they follow the balance. */
export const smallPrint = ({ total, amountInWords, facts }: BillView): string[] =>
  [{ label: total.label, value: amountInWords }, ...facts].map(rowText);

/** Paragraphs of lines, leaving out whatever is blank. */
export function message(...paragraphs: (string | false | null | undefined)[][]): string {
  return paragraphs
    .map((paragraph) => paragraph.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
