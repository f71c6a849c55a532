import type { BillView, Row } from '@/documents/views/types';
import { hasRightToLeft, isolate } from '@/domain/base/text';

export const rowText = ({ label, value }: Row): string => `${isolate(label)}: ${isolate(value)}`;

/**
 * The details that a GST bill must carry even in a narrow layout. The amount in words is labelled as the total,
 * because it is printed after the balance due and could be taken for that.
 */
export const smallPrint = ({ total, amountInWords, facts }: BillView): string[] =>
  [{ label: total.label, value: amountInWords }, ...facts].map(rowText);

/** WhatsApp lays a line out from the right if its first letter is Urdu, so such a line starts with a mark. */
export const fromTheLeft = (line: string) => (hasRightToLeft(line) ? `\u200E${line}` : line);

/** Paragraphs of lines, leaving out whatever is blank. Whatever a user typed must have been through `isolate`. */
export function message(...paragraphs: (string | false | null | undefined)[][]): string {
  return paragraphs
    .map((paragraph) => paragraph.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n')
    .replace(/.+/g, fromTheLeft);
}
