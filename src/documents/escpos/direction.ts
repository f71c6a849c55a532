import { DIRECTION_CONTROLS, isolate, RIGHT_TO_LEFT } from '@/domain/base/text';

/** Urdu words with what stands between them, short of the signs that part one figure from the next. */
const RIGHT_TO_LEFT_RUN = new RegExp(
  `${RIGHT_TO_LEFT.source}(?:[^A-Za-z×₹·:]*${RIGHT_TO_LEFT.source})?`,
  'g',
);

/** A line that reads from the left, in which neither Urdu words nor a pasted control can move a figure. */
export function leftToRight(text: string): string {
  return `\u200E${text.replace(DIRECTION_CONTROLS, '').replace(RIGHT_TO_LEFT_RUN, isolate)}`;
}

/** A line that is all the owner's own words, such as a name. It reads the way that its first letter does. */
export const ownDirection = (text: string): string => `\u200E${isolate(text)}`;
