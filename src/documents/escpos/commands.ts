import { DOTS_ACROSS } from '@/domain/sales/printer';
import type { Raster } from './raster';

const [ESC, GS] = [0x1b, 0x1d];

/** Small printers have room for only a few kilobytes of one picture. */
const ROWS_IN_BAND = 64;

const RESET = Uint8Array.of(ESC, 0x40);
/** Four blank lines bring the last one past the tear bar. */
const FEED = Uint8Array.of(ESC, 0x64, 4);
/** A printer without a cutter ignores it. */
const CUT = Uint8Array.of(GS, 0x56, 66, 0);

const twoBytes = (count: number) => [count & 0xff, count >> 8];

/** `GS v 0`: the width in bytes, the height in rows, and then the dots. */
function bandsOf({ across, bits }: Raster): Uint8Array[] {
  const rowBytes = across / 8;
  const bandBytes = rowBytes * ROWS_IN_BAND;
  return Array.from({ length: Math.ceil(bits.length / bandBytes) }, (_, index) => {
    const dots = bits.subarray(index * bandBytes, (index + 1) * bandBytes);
    const header = [GS, 0x76, 0x30, 0, ...twoBytes(rowBytes), ...twoBytes(dots.length / rowBytes)];
    const band = new Uint8Array(header.length + dots.length);
    band.set(header);
    band.set(dots, header.length);
    return band;
  });
}

/** The ESC/POS commands that print the rasters, one under another, as one slip. */
export const slipCommands = (rasters: Raster[]): Uint8Array[] => [
  RESET,
  ...rasters.flatMap(bandsOf),
  FEED,
  CUT,
];

/**
 * For after a slip that broke off. The printer still waits for the rest of a band, and would take the next commands
 * for dots. Zeros fill the widest band, and those left over are ignored.
 */
export const abandonSlip = (): Uint8Array[] => [
  new Uint8Array((DOTS_ACROSS.roll80 / 8) * ROWS_IN_BAND + 8),
  FEED,
];
