import { useEffect, useEffectEvent, useRef } from 'react';
import { getBill } from '@/data/sales/bills';
import { isLiveBill } from '@/domain/sales/bill';
import { printStates } from '@/features/shared/print-state';
import { useDatabase } from '@/state/database';
import { loadLater } from '@/state/later';
import { useSetup } from '@/state/setup';
import { showError } from '@/ui/overlays/notice';
import { identify, type Printable } from './printable';

/** Prints in the background, and reports its own failures. Null while no receipt printer is set up. */
export function usePrint(): ((what: Printable) => void) | null {
  const database = useDatabase();
  const { printer } = useSetup().settings;
  if (!printer) return null;
  return (what) => void loadLater().then(({ print }) => print(database, what, { byTap: true }), showError);
}

/** Calls `onPrinted` once the whole slip has gone to the printer. True while it is on its way. */
export function useWhenPrinted(what: Printable, onPrinted: () => void): boolean {
  const state = printStates.useValue()[identify(what).key];
  const began = useRef(false);
  const printed = useEffectEvent(onPrinted);
  useEffect(() => {
    if (state === 'printing') began.current = true;
    else if (began.current && state === undefined) printed();
  }, [state]);
  return state === 'printing';
}

/** To be called with each newly saved document. It prints a bill if "Print every bill" is on. */
export function usePrintNewBill(): (id: string) => void {
  const database = useDatabase();
  const { printer } = useSetup().settings;
  async function printNew(id: string) {
    const [bill, { print }] = await Promise.all([database.read((db) => getBill(db, id)), loadLater()]);
    if (isLiveBill(bill)) print(database, { bill }, { byTap: false });
  }
  return (id) => void (printer?.everyBill && printNew(id).catch(showError));
}
