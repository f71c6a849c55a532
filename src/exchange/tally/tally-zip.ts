import type { Db } from '@/data/db/database';
import { listBusyDays, readBalances, readEntriesOn } from '@/data/reports/books';
import { readDocumentsOn } from '@/data/reports/register';
import { addDays, monthOf, type Day } from '@/domain/base/dates';
import { groupsOf } from '@/domain/base/groups';
import { inBatches, inSteps, partOf, type Task, type WriteChunk } from '@/domain/base/long-work';
import { searchKey } from '@/domain/base/text';
import type { Books } from '@/exchange/filing/books';
import { zipWriter, type ZipWriter } from '@/exchange/zip/zip-writer';
import { LEDGERS, partyLedgers, type Ledger } from './ledgers';
import { envelope, ledgerXml, voucherXml, type Report } from './tally-xml';
import {
  documentVouchers,
  entryVoucher,
  openingVoucher,
  type LedgerOf,
  type Posting,
  type Voucher,
} from './vouchers';

const AT_ONE_GO = 100;

const READ_ME =
  `For TallyPrime. These files have not been tried in Tally, so import them into a copy of the company first.

1. Import 1-masters.xml as Masters. A ledger that has the same name is put in the group given here.
   No opening balance is sent. For Tally's own GST reports, give the ledgers such as Sales 5% their GST rate there.
2. Import 2-opening-balances-first-time-only.xml, if it is there, as Transactions. It holds what each customer and
   supplier owed before this period. Skip it if Tally has those balances, or an earlier month from this app.
3. Import each 3-vouchers file as Transactions. Importing it again replaces its vouchers, and removes none:
   delete in Tally what has since been cancelled, or has had its payment noted, in the app.

UPI, card, bank and cheque are all in the ledger Bank. Cash and bank have no opening balance here, and there is no stock.
`.replaceAll('\n', '\r\n');

/** Every platform that the app runs on is little-endian. */
function utf16le(text: string): Uint8Array {
  const units = new Uint16Array(text.length);
  for (let at = 0; at < text.length; at++) units[at] = text.charCodeAt(at);
  return new Uint8Array(units.buffer);
}

/** Takes a batch of XML elements. */
type Put = (elements: string[]) => void;

function addFile(zip: ZipWriter, name: string, report: Report, fill: (put: Put) => Promise<void>) {
  const { start, end } = envelope(report);
  return zip.stream(name, async (write) => {
    write(utf16le(start));
    await fill((elements) => write(utf16le(elements.join(''))));
    write(utf16le(end));
  });
}

/** Writes a file of vouchers for each month, a day at a time, and then the ledgers that they named. */
export async function writeTallyZip(
  db: Db,
  { businessId, period, now }: Books,
  write: WriteChunk,
  task: Task,
) {
  const zip = zipWriter(write, now);
  const before = await readBalances(db, businessId, addDays(period.from, -1));
  const parties = partyLedgers(before);
  const ledgerOf: LedgerOf = (partyId, role) => (partyId ? parties.get(partyId)! : LEDGERS[role]);
  const named = new Map<string, Ledger>();

  /** An expense's category may have been spelt in several ways, which are one ledger. */
  function asFirstNamed({ ledger, debit }: Posting): Posting {
    const key = searchKey(ledger.name);
    if (!named.has(key)) named.set(key, ledger);
    return { ledger: named.get(key)!, debit };
  }
  const putVouchers = (vouchers: Voucher[], put: Put, step: Task) =>
    inBatches(vouchers, AT_ONE_GO, step, (batch) =>
      put(batch.map((voucher) => voucherXml({ ...voucher, postings: voucher.postings.map(asFirstNamed) }))),
    );
  const vouchersOn = async (day: Day) => [
    ...documentVouchers(await readDocumentsOn(db, businessId, day, 'supplier'), ledgerOf),
    ...documentVouchers(await readDocumentsOn(db, businessId, day, 'customer'), ledgerOf),
    ...(await readEntriesOn(db, businessId, day)).map((entry) => entryVoucher(entry, ledgerOf)),
  ];

  zip.add('README.txt', READ_ME);
  const openings = before
    .filter(({ balance }) => balance !== 0)
    .map((party) => openingVoucher(party, period.from, ledgerOf));
  if (openings.length > 0)
    await addFile(zip, '2-opening-balances-first-time-only.xml', 'Vouchers', (put) =>
      putVouchers(openings, put, partOf(task, 0, 0.05)),
    );
  const months = groupsOf(await listBusyDays(db, businessId, period), monthOf);
  await inSteps(months, partOf(task, 0.05, 0.95), (days, month) =>
    addFile(zip, `3-vouchers-${monthOf(days[0])}.xml`, 'Vouchers', (put) =>
      inSteps(days, month, async (day, step) => putVouchers(await vouchersOn(day), put, step)),
    ),
  );
  await addFile(zip, '1-masters.xml', 'All Masters', (put) =>
    inBatches([...named.values()], AT_ONE_GO, partOf(task, 0.95, 1), (batch) => put(batch.map(ledgerXml))),
  );
  zip.end();
  await task.progress(1);
}
