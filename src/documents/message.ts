import type { Row } from './view-types';

export const rowText = ({ label, value }: Row): string => `${label}: ${value}`;

/** Paragraphs of lines, leaving out whatever is blank. */
export function message(...paragraphs: (string | false | null | undefined)[][]): string {
  return paragraphs
    .map((paragraph) => paragraph.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
