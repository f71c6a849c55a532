import { latinDigits } from '@/domain/base/text';

const SHORTEST = 6;
const FEWEST_DIGITS = 4;
const DATE = /^\d{1,4}([/.-])\d{1,2}\1\d{1,4}$/;

/** The words of a line's note that name one piece, as an IMEI does. A size or a warranty's date does not. */
export function serialsIn(note: string): string[] {
  return (latinDigits(note).match(/[a-z\d]+(?:[/.-][a-z\d]+)*/gi) ?? []).filter(
    (word) => word.length >= SHORTEST && word.replace(/\D/g, '').length >= FEWEST_DIGITS && !DATE.test(word),
  );
}

/** The note for another piece of the same thing: its size or warranty, without the serial numbers. */
export function withoutSerials(note: string): string {
  if (serialsIn(note).length === 0) return note;
  // Each goes with the words that lead up to it, such as "IMEI".
  return note
    .split(/[,;]\s+/)
    .filter((part) => serialsIn(part).length === 0)
    .join(', ');
}

/** A scan adds to what is there, since a phone has two IMEIs. */
export function withSerial(note: string, serial: string): string {
  return note.includes(serial) ? note : [note.trim(), serial].filter(Boolean).join(', ');
}
