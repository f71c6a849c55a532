// Writes the fixtures of a new format: a database, its backup, and what the app reads from them.
import { mkdirSync, writeFileSync } from 'node:fs';
import { answerLastNumbers, listAskedSeries, openLastNumberQuestion } from '@/data/backup/last-numbers';
import { SCHEMA_VERSION } from '@/data/backup/tables';
import { setKeepsStock, setTables } from '@/data/business/businesses';
import { changeSettings } from '@/data/business/settings';
import { countDrawer } from '@/data/cash-book/drawer-counts';
import { markBill } from '@/data/money/bill-payments';
import { correctEntry } from '@/data/money/correct-entry';
import { listEntriesOn } from '@/data/money/entries';
import { addOwnMoney } from '@/data/money/own-money';
import { receivePayment, settleForLess } from '@/data/money/receipts';
import { saveCustomer } from '@/data/parties/customers';
import { changeProduct } from '@/data/products/products';
import { makeMonthlyBills } from '@/data/regulars/make-monthly-bills';
import { changeRepeat, startRepeat } from '@/data/regulars/repeats';
import { saveCreditNote } from '@/data/sales/credit-notes';
import { keepDraft } from '@/data/sales/drafts';
import { billEstimate, cancelBill, reviseBill } from '@/data/sales/save-bill';
import { addStockNotes, correctStockNote } from '@/data/stock/notes';
import { dayInIndia } from '@/domain/base/dates';
import { OWN_PURPOSES } from '@/domain/money/entry';
import { chargeFor, draftOf } from '@/domain/sales/draft';
import { dishesOf } from '@/domain/sales/tables';
import { exported, restore } from '../support/backups';
import { aLine, UNREGISTERED } from '../support/bills';
import { openNodeDriver } from '../support/node-driver';
import { TestShop } from '../support/shop';
import { whatItHolds } from './what-it-holds';

const PNG =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** Something in every table, and of every kind. */
async function trade(shop: TestShop) {
  const { businessId, now, newId, write } = shop;
  const productId = await shop.addProduct({ barcode: '8901030865278', hsn: '9963', category: 'Drinks' });
  await shop.addProduct({ name: 'क़ुल्फ़ी', gstBp: null, fixedInclusive: true });
  const old = await shop.addProduct({ name: 'Old stock', gstBp: 1200 });
  await write((tx) => changeProduct(tx, old, { archived: true }, now));
  const customerId = newId();
  const customer = {
    name: 'Café upstairs',
    phone: '9876543210',
    gstin: '',
    address: '',
    opening: 12_000,
    creditDays: 15,
    sez: false,
  };
  await write((tx) => saveCustomer(tx, { ...customer, id: customerId, businessId }, now));

  const paid = await shop.bill({ lines: [aLine({ productId, qtyMilli: 3000 })] });
  await write((tx) => markBill(tx, paid.id, 'upi', shop));
  const [mistapped] = await shop.read((db) => listEntriesOn(db, paid.id));
  await write((tx) => correctEntry(tx, mistapped.id, { method: 'cheque', note: '004512' }, now));
  await shop.creditNote(paid.id, [{ qtyMilli: 1000 }], 'cash');

  const loose = aLine({ name: 'Toor Dal', unit: 'kg', ratePaise: 16_000, qtyMilli: 125, worthPaise: 2000 });
  const onTab = await shop.bill({ customerId, customerName: customer.name, lines: [loose] });
  const edited = { ...draftOf(onTab), lines: [loose, aLine({ discountBp: 1000 })], notes: "<b>&'%_" };
  await write((tx) => reviseBill(tx, { ...edited, discount: { type: 'amount', paise: 150 } }, shop));
  await shop.pay(onTab.id, { cash: 500, upi: 700 });
  await write((tx) =>
    receivePayment(tx, { id: newId(), partyId: customerId, amount: 12_500, method: 'upi' }, shop),
  );
  await write((tx) => settleForLess(tx, { id: newId(), partyId: customerId, amount: 100 }, shop));

  const mistake = await shop.bill();
  await write((tx) => cancelBill(tx, mistake.id, shop));
  await shop.changeBusiness({ address: '14 Station Road, Pune' });
  const estimate = await shop.bill({
    kind: 'estimate',
    customerName: 'Example Traders',
    customerGstin: '29ABCDE1234F1ZW',
    customerAddress: 'Mysuru',
    placeOfSupply: '29',
    discount: { type: 'percent', basisPoints: 500 },
    lines: [aLine({ hsn: '8517', gstBp: 1800, ratePaise: 240_000 })],
  });
  await write((tx) => billEstimate(tx, estimate.id, shop));
  const challan = await shop.bill({
    kind: 'challan',
    customerName: 'Example Exports',
    customerGstin: '27ABCDE1234F1Z0',
    customerAddress: 'SEEPZ, Mumbai',
    sez: true,
    poNumber: 'PO/27/114',
    creditDays: 30,
    shipTo: 'Gate 2\nSEEPZ, Mumbai',
    lines: [
      aLine({
        hsn: '8517',
        gstBp: 1800,
        ratePaise: 900_000,
        discountPaise: 25_000,
        note: 'IMEI 356938035643809',
      }),
      chargeFor({ name: 'Delivery', ratePaise: 10_000 }),
    ],
  });
  await write((tx) => billEstimate(tx, challan.id, shop));
  const inclusive = await shop.bill({
    customerName: 'Second floor',
    customerPhone: '9876500000',
    gstInclusive: true,
    lines: [aLine({ fixedInclusive: false }), aLine({ name: 'Soap', fixedInclusive: true })],
  });
  await write((tx) => markBill(tx, inclusive.id, 'cash', shop));
  await shop.creditNote(inclusive.id, [{}, { qtyMilli: 1000 }], 'advance');
  const fee = await shop.bill({
    customerName: 'Asha',
    date: '2026-12-01',
    lines: [aLine({ name: 'Tiffin, Dec 2026' })],
  });
  const repeatId = await write((tx) => startRepeat(tx, fee.id, shop));
  await write((tx) => changeRepeat(tx, repeatId, '2027-01', [{ qtyMilli: 26_000, ratePaise: 6000 }]));
  await write((tx) =>
    makeMonthlyBills(tx, businessId, { bill: [{ repeatId, month: '2027-01' }], skip: [] }, shop),
  );
  const draft = await shop.draft({ notes: 'Parked' });
  const openSheet = { name: 'customer' as const, typed: { customerName: 'Half a na' } };
  await write((tx) => keepDraft(tx, businessId, draft, { parked: true, now, openSheet }));
  await write((tx) => setTables(tx, businessId, 4));
  const running = await shop.draft({ table: 2, sentToKitchen: dishesOf(draft) });
  await write((tx) => keepDraft(tx, businessId, running, { parked: false, now: now + 1 }));

  shop.businessId = await shop.addBusiness({
    ...UNREGISTERED,
    name: 'Pantry',
    billPrefix: '',
    restartEachApril: true,
  });
  await shop.bill();
  await write((tx) =>
    changeSettings(tx, { activeBusinessId: businessId, language: 'hi', counterMode: true, paper: 'roll58' }),
  );
}

async function keepStock(shop: TestShop) {
  const { businessId, now, newId, write } = shop;
  await write((tx) => setKeepsStock(tx, businessId, true));
  const productId = await shop.addProduct({ name: 'Sugar', unit: 'kg' });
  await write((tx) => changeProduct(tx, productId, { warnAt: 5000, discountBp: 250 }, now));
  const notes = (['count', 'cost', 'loss', 'loss'] as const).map((kind, at) => ({
    id: newId(),
    productId,
    kind,
    figure: 4000 - at * 900,
    note: 'Top shelf',
  }));
  await write((tx) => addStockNotes(tx, businessId, notes, now));
  await write((tx) => correctStockNote(tx, notes[3].id, { voidedAt: now }, now));

  const bags = aLine({
    productId,
    name: 'Sugar',
    unit: 'bag',
    packMilli: 50_000,
    qtyMilli: 2000,
    ratePaise: 200_000,
    gstBp: 500,
  });
  const supplier = {
    customerName: 'Example Mill',
    customerGstin: '29ABCDE1234F1ZW',
    supplierNumber: 'M/114',
  };
  const bought = await shop.bill({
    kind: 'purchase',
    ...supplier,
    supplierTotal: 420_075,
    gstInclusive: false,
    lines: [bags],
  });
  await shop.pay(bought.id, { cash: 50_000 });
  await shop.creditNote(bought.id, [{ qtyMilli: 1000 }]);

  const mistaken = await shop.bill({
    lines: [aLine({ productId, name: 'Sugar', unit: 'kg', qtyMilli: 30_000 })],
  });
  const sold = await shop.bill({ parentId: mistaken.id, lines: [{ ...mistaken.lines[0], qtyMilli: 3000 }] });
  const spoiled = { id: newId(), credits: [{ qtyMilli: 1000, paise: 0 }], spoiled: [0], notes: '' };
  await write((tx) => saveCreditNote(tx, sold.id, spoiled, shop));
  for (const purpose of OWN_PURPOSES) {
    const category = purpose === 'expense' ? 'Ice' : '';
    await write((tx) =>
      addOwnMoney(tx, businessId, { id: newId(), purpose, category, amount: 2000, method: 'cash' }, shop),
    );
  }
  await write((tx) => countDrawer(tx, businessId, { date: dayInIndia(now), paise: 123_400 }, now));
}

/** Leaves data set aside, and an answer about the last number of the business that `trade` added last. */
async function restoreAndAnswer(shop: TestShop) {
  const zip = await exported(shop.database);
  await shop.addProduct({ name: 'Only in the data set aside' });
  await restore(shop.database, zip);
  const today = dayInIndia(shop.now);
  await shop.write(async (tx) => {
    await openLastNumberQuestion(tx, shop.businessId, { from: today, to: today });
    const [{ businessId, name }] = await listAskedSeries(tx, today);
    await answerLastNumbers(tx, [{ businessId, name, last: 7 }], today);
  });
}

async function main() {
  const folder = `${__dirname}/${SCHEMA_VERSION}`;
  // It throws if the folder is there: a frozen format is never written again.
  mkdirSync(folder);
  const business = {
    qrImage: PNG,
    logo: PNG,
    signature: PNG,
    upiId: 'teacorner@examplebank',
    merchantCode: '5812',
    amountInQr: true,
    phone: '9876511111',
    footer: 'Visit again',
    terms: 'Returns within 7 days',
    accountNumber: '001234567890',
    ifsc: 'EXMP0001234',
    bankName: 'Example Bank, Pune',
    accountHolder: 'A. Joshi',
    billLanguage: 'hi',
    gstInclusiveDefault: true,
  };
  const shop = await TestShop.open(business, openNodeDriver(`${folder}/shop.db`));
  await keepStock(shop);
  await trade(shop);
  await restoreAndAnswer(shop);
  writeFileSync(`${folder}/backup.zip`, await exported(shop.database));
  writeFileSync(`${folder}/holds.json`, `${JSON.stringify(await whatItHolds(shop.database), null, 1)}\n`);
  await shop.database.close();
}

void main();
