import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

let msecs = 0;
let seq = 0;

/** A UUID that sorts after every earlier one from this run, even if the clock is set back. */
export function newId(): string {
  // uuid keeps this counter itself only where there is a global `crypto`, and Hermes has none.
  const now = Date.now();
  seq = now > msecs ? 0 : seq + 1;
  msecs = Math.max(now, msecs);
  return v7({ msecs, seq, random: getRandomValues(new Uint8Array(16)) });
}
