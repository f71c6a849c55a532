import { useMemo, useState } from 'react';
import { changeProduct, findByBarcode, getProduct } from '@/data/products/products';
import { rememberTaxDetail } from '@/data/sales/corrections';
import { tapFeedback } from '@/device/system/haptics';
import { ONE_UNIT, RUPEE } from '@/domain/base/amounts';
import { checkQuantity } from '@/domain/base/typed-numbers';
import { worthOf } from '@/domain/products/measure';
import type { Product } from '@/domain/products/product';
import { boughtLine } from '@/domain/purchases/bought';
import type { DraftLine } from '@/domain/sales/bill';
import { isItem } from '@/domain/sales/charges';
import { chargeFor, lineFor, lineToSell, measuredItemOf } from '@/domain/sales/draft';
import { pricingOf } from '@/domain/sales/pricing';
import { serialsIn } from '@/domain/sales/serials';
import type { OrderLine } from '@/domain/search/order-item';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { notify, showError } from '@/ui/overlays/notice';
import { present } from '@/ui/overlays/present';
import { newHeldScans, type HeldScan } from '../shelf/held-scans';
import { ScanSheet, type Scanned } from '../shelf/scan-sheet';
import type { DraftActions } from '../use-draft';
import { ChargeSheet, type ChargeAnswer } from './charge-sheet';
import { LineSheet, type LineAnswer } from './line-sheet';
import { askForRate } from './rate-question';
import { useSaveBought } from './use-save-bought';
import { useSaveToProducts } from './use-save-to-products';

export type LineActions = ReturnType<typeof useLineActions>;

const WORTH_STEP = 10 * RUPEE;

/** Unlike `useAction`, it takes every tap, however fast they come. */
function showingErrors<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  return (...args: Args) => void action(...args).catch(showError);
}

export function useLineActions(draft: DraftActions) {
  const business = useBusiness();
  const database = useDatabase();
  const write = useWrite();
  const keep = useSaveToProducts();
  const keepBought = useSaveBought();
  const [held] = useState(newHeldScans);

  return useMemo(() => {
    const pricing = () => pricingOf(draft.current(), business);

    function remove(index: number) {
      const line = draft.current().lines[index];
      if (!line) return;
      draft.removeLine(index);
      // One of a product comes back with a tap on its tile. Anything typed does not.
      if (
        !line.productId ||
        line.qtyMilli !== ONE_UNIT ||
        line.discountBp > 0 ||
        line.discountPaise > 0 ||
        line.note
      )
        notify(t('editor.removed', { name: line.name }), {
          label: t('common.undo'),
          onPress: () => draft.addLine(line, index),
        });
    }

    async function step(index: number, units: 1 | -1) {
      const line = draft.current().lines[index];
      if (!line) return;
      tapFeedback();
      // A serial number names one piece, so the next piece needs a line for its own.
      if (units > 0 && serialsIn(line.note).length > 0)
        return draft.addLine({ ...lineFor(line, line.productId), packMilli: line.packMilli }, index + 1);
      const next =
        line.worthPaise === null ? line.qtyMilli + units * ONE_UNIT : line.worthPaise + units * WORTH_STEP;
      if (next <= 0) return remove(index);
      draft.changeLine(
        index,
        line.worthPaise === null
          ? { qtyMilli: checkQuantity(next) }
          : worthOf(next, measuredItemOf(line, pricing())),
      );
    }

    const indexOf = (product: Product) =>
      draft
        .current()
        .lines.findIndex((line) => line.productId === product.id && line.worthPaise === null && !line.note);

    /** Asks for the GST rate that the product lacks, and keeps it. Null if the owner gives none. */
    async function withRate(product: Product): Promise<Product | null> {
      const gstBp = await askForRate(product.name);
      if (gstBp === null) return null;
      await write((tx, { now }) => changeProduct(tx, product.id, { gstBp }, now));
      return { ...product, gstBp };
    }

    const lacksRate = (product: Product) => product.gstBp === null && pricing().needsRate;
    const lacksCost = (product: Product) => product.costPaise === null && pricing().buying;

    /** A line for `qtyMilli` of the product, or for one. Null if a question about it is left unanswered. */
    async function askForLine(product: Product, qtyMilli?: number): Promise<DraftLine | null> {
      const rated = lacksRate(product) ? await withRate(product) : product;
      if (!rated) return null;
      const line = lineOf(rated, qtyMilli);
      if (!lacksCost(rated)) return line;
      let costed: DraftLine | null = null;
      await present<LineAnswer>((onDone) => (
        <LineSheet
          awaitsCost
          line={line}
          bought={rated}
          pricing={pricing()}
          onDone={onDone}
          onSubmit={async (typed) => {
            const { gstBp } = typed;
            // A business that charges no GST first meets a product's rate here.
            if (line.gstBp === null && gstBp !== null)
              await write((tx, { now }) => rememberTaxDetail(tx, rated.id, { gstBp }, now));
            costed = { ...line, ...typed };
            return true;
          }}
        />
      ));
      return costed;
    }

    const lineOf = (product: Product, qtyMilli?: number): DraftLine =>
      pricing().buying
        ? boughtLine(product, pricing(), qtyMilli)
        : { ...lineToSell(product), qtyMilli: qtyMilli ?? ONE_UNIT };

    async function addProduct(product: Product) {
      const index = indexOf(product);
      if (index >= 0) return step(index, 1);
      // With nothing to ask there is no wait, so that a quick second tap finds the line.
      const line = lacksRate(product) || lacksCost(product) ? await askForLine(product) : lineOf(product);
      if (!line) return;
      tapFeedback();
      draft.addLine(line);
    }

    /** Adds every line, or none if a question about one is left unanswered. Says which it did. */
    async function addOrder(lines: OrderLine[]): Promise<boolean> {
      const ready: DraftLine[] = [];
      for (const { product, qtyMilli, worthPaise } of lines) {
        const gstBp = product.gstBp ?? ready.find(({ productId }) => productId === product.id)?.gstBp ?? null;
        const line = await askForLine({ ...product, gstBp }, qtyMilli);
        if (!line) return false;
        ready.push(
          worthPaise === null ? line : { ...line, ...worthOf(worthPaise, measuredItemOf(line, pricing())) },
        );
      }
      for (const [at, line] of ready.entries()) {
        const index = line.worthPaise === null ? indexOf(lines[at]!.product) : -1;
        const onBill = draft.current().lines[index];
        // Kilos cannot be added to a line of bags.
        if (onBill?.unit === line.unit)
          draft.changeLine(index, { qtyMilli: checkQuantity(onBill.qtyMilli + line.qtyMilli) });
        else draft.addLine(line);
      }
      tapFeedback();
      return true;
    }

    function lineAt(index: number): Scanned | null {
      const line = draft.current().lines[index];
      return line ? { index, line } : null;
    }

    async function addNew(name = '', barcode?: string, count = 1) {
      const answer = await draft.sheets.present<LineAnswer>({ name: 'newItem', barcode }, (onDone) => (
        <LineSheet
          line={name}
          scanned={barcode === undefined ? undefined : count}
          pricing={pricing()}
          onDone={onDone}
          onSubmit={async (typed, saveToProducts, asSold) => {
            const loose = { ...typed, productId: null, isCharge: false };
            const line = await (pricing().buying && saveToProducts === 'on'
              ? keepBought(loose, asSold, barcode)
              : keep(loose, saveToProducts, pricing(), barcode));
            if (line) draft.addLine(line);
            return line !== null;
          }}
        />
      ));
      return answer && lineAt(draft.current().lines.filter(isItem).length - 1);
    }

    /** From the camera, or from a scanner that works as a keyboard. It never asks, since more codes may follow. */
    async function addScanned(code: string) {
      const product = await database.read((db) => findByBarcode(db, business.id, code));
      if (
        !product ||
        product.archived ||
        lacksRate(product) ||
        (lacksCost(product) && indexOf(product) < 0)
      ) {
        held.hold(code, product, product && lacksCost(product));
        return null;
      }
      await addProduct(product);
      return lineAt(indexOf(product));
    }

    async function addHeld({ code, count }: HeldScan) {
      // Read again, as the product may have been given its rate or its code since.
      const product = await database.read((db) => findByBarcode(db, business.id, code));
      if (!product) return addNew('', code, count);
      if (product.archived)
        await write((tx, { now }) => changeProduct(tx, product.id, { archived: false }, now));
      await addProduct(product);
      const index = indexOf(product);
      for (let added = 1; added < count; added++) await step(index, 1);
      return lineAt(index);
    }

    async function resolveScan(scan: HeldScan) {
      const added = await addHeld(scan);
      if (added) held.drop(scan.code);
      return added;
    }

    async function stepScanned(index: number, units: 1 | -1) {
      const before = draft.current().lines.length;
      await step(index, units);
      const gained = draft.current().lines.length - before;
      return gained < 0 ? null : lineAt(index + gained);
    }

    const scan = () =>
      present((onDone) => (
        <ScanSheet
          held={held}
          add={addScanned}
          resolve={resolveScan}
          step={stepScanned}
          onClose={() => onDone(null)}
        />
      ));

    async function addCharge() {
      const charge = await draft.sheets.present<ChargeAnswer>({ name: 'charge' }, (onDone) => (
        <ChargeSheet onDone={onDone} />
      ));
      if (charge && charge !== 'remove') draft.addLine(chargeFor(charge));
    }

    async function editCharge(index: number, charge: DraftLine) {
      const answer = await draft.sheets.present<ChargeAnswer>({ name: 'line', index }, (onDone) => (
        <ChargeSheet charge={charge} onDone={onDone} />
      ));
      if (answer === 'remove') remove(index);
      else if (answer) draft.changeLine(index, answer);
    }

    async function edit(index: number, focus?: 'measure') {
      const line = draft.current().lines[index];
      if (!line) return;
      if (line.isCharge) return editCharge(index, line);
      const { productId } = line;
      const bought =
        pricing().buying && productId ? await database.read((db) => getProduct(db, productId)) : undefined;
      const answer = await draft.sheets.present<LineAnswer>({ name: 'line', index }, (onDone) => (
        <LineSheet
          line={line}
          bought={bought}
          pricing={pricing()}
          focus={focus}
          onDone={onDone}
          onSubmit={(changed) => draft.changeLine(index, changed)}
        />
      ));
      if (answer === 'remove') remove(index);
    }

    return {
      step: showingErrors(step),
      addProduct: showingErrors(addProduct),
      addOrder,
      taxMode: pricing,
      addNew: showingErrors(addNew),
      addCharge: showingErrors(addCharge),
      edit: showingErrors(edit),
      scan: showingErrors(scan),
      addScanned: showingErrors(addScanned),
      held,
      resolveScan,
    };
  }, [draft, business, database, write, keep, keepBought, held]);
}
