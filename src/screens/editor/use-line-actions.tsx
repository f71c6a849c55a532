import { useMemo } from 'react';
import { keepAsProduct } from '@/data/keep-as-product';
import { changeProduct, findByBarcode } from '@/data/products';
import { tapFeedback } from '@/device/haptics';
import { chargesGst } from '@/domain/company';
import { lineFor, measuredOn } from '@/domain/draft';
import { worthOf } from '@/domain/measure';
import { ONE_UNIT, RUPEE } from '@/domain/money';
import type { Product } from '@/domain/product';
import { checkQuantity } from '@/domain/typed-numbers';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useCompany } from '@/state/shop';
import { useWrite } from '@/state/use-write';
import { confirm } from '@/ui/dialog';
import { notify, showError } from '@/ui/notice';
import { present } from '@/ui/present';
import { LineSheet, type LineAnswer } from './line-sheet';
import { askForRate } from './rate-question';
import { ScanSheet } from './scan-sheet';
import type { DraftActions } from './use-draft';

export type LineActions = ReturnType<typeof useLineActions>;

const WORTH_STEP = 10 * RUPEE;

/** Unlike `useAction`, it takes every tap, however fast they come. */
function showingErrors<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  return (...args: Args) => void action(...args).catch(showError);
}

export function useLineActions(draft: DraftActions) {
  const company = useCompany();
  const database = useDatabase();
  const write = useWrite();

  return useMemo(() => {
    const taxing = () => ({ taxed: chargesGst(company), gstInclusive: draft.current().gstInclusive });

    function remove(index: number) {
      const line = draft.current().lines[index];
      if (!line) return;
      draft.removeLine(index);
      // One of a product comes back with a tap on its tile. Anything typed does not.
      if (!line.productId || line.qtyMilli !== ONE_UNIT || line.discountBp > 0)
        notify(t('editor.removed', { name: line.name }), {
          label: t('common.undo'),
          onPress: () => draft.addLine(line, index),
        });
    }

    async function step(index: number, units: 1 | -1) {
      const line = draft.current().lines[index];
      if (!line) return;
      tapFeedback();
      const next =
        line.worthPaise === null ? line.qtyMilli + units * ONE_UNIT : line.worthPaise + units * WORTH_STEP;
      if (next <= 0) return remove(index);
      draft.changeLine(
        index,
        line.worthPaise === null
          ? { qtyMilli: checkQuantity(next) }
          : worthOf(next, measuredOn(line, taxing())),
      );
    }

    const indexOf = (product: Product) =>
      draft.current().lines.findIndex((line) => line.productId === product.id && line.worthPaise === null);

    async function addProduct(product: Product) {
      const index = indexOf(product);
      if (index >= 0) return step(index, 1);
      let { gstBp } = product;
      if (gstBp === null && chargesGst(company)) {
        gstBp = await askForRate(product.name);
        if (gstBp === null) return;
        await write((tx, { now }) => changeProduct(tx, product.id, { gstBp }, now));
      }
      tapFeedback();
      draft.addLine(lineFor({ ...product, gstBp }, product.id));
    }

    async function addNew(name = '', barcode?: string) {
      const answer = await present<LineAnswer>((onDone) => (
        <LineSheet
          line={name}
          asProduct={barcode !== undefined}
          taxing={taxing()}
          onDone={onDone}
          onSubmit={async (line, keep) => {
            const productId = keep
              ? await write((tx, moment) => keepAsProduct(tx, company.id, { ...line, barcode }, moment))
              : null;
            draft.addLine({ ...line, productId });
          }}
        />
      ));
      return answer && (draft.current().lines.at(-1) ?? null);
    }

    async function addByBarcode(code: string) {
      const product = await database.read((db) => findByBarcode(db, company.id, code));
      if (!product) return 'unknown';
      await addProduct(product);
      return draft.current().lines[indexOf(product)] ?? null;
    }

    const scan = () =>
      present((onDone) => (
        <ScanSheet addKnown={addByBarcode} addNew={(code) => addNew('', code)} onClose={() => onDone(null)} />
      ));

    /** What a scanner that works as a keyboard has typed. */
    async function addScanned(code: string) {
      if ((await addByBarcode(code)) !== 'unknown') return;
      const question = {
        title: t('barcode.unknown', { code }),
        yes: t('products.new'),
        no: t('common.close'),
      };
      if (await confirm(question)) await addNew('', code);
    }

    async function edit(index: number, focus?: 'measure') {
      const line = draft.current().lines[index];
      if (!line) return;
      const answer = await present<LineAnswer>((onDone) => (
        <LineSheet
          line={line}
          taxing={taxing()}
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
      addNew: showingErrors(addNew),
      edit: showingErrors(edit),
      scan: showingErrors(scan),
      addScanned: showingErrors(addScanned),
    };
  }, [draft, company, database, write]);
}
