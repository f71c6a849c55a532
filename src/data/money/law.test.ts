// A mistake that is put right leaves the books as if it had never been made.
import { findStockFault } from '@/data/stock/stock-fault';
import { unwatched } from '@test/support/backups';
import { retell } from '@test/support/history/retell';
import { findLedgerFault } from './rebuild';

const FIRST = Number(process.env.SEED ?? 1);
const seeds = Array.from({ length: Number(process.env.HISTORIES ?? 25) }, (_, at) => FIRST + at);

test.each(seeds)('slips that are put right leave no mark on the figures (seed %i)', async (seed) => {
  const { truth, told } = await retell(seed, async (books, step) => {
    // They find any cached figure that a rebuild would change.
    expect([step, await books.read((db) => findLedgerFault(db, unwatched))]).toEqual([step, null]);
    expect([step, await books.read(findStockFault)]).toEqual([step, null]);
  });
  expect(told).toEqual(truth);
});
