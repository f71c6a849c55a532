import { router } from 'expo-router';
import { pickFile } from '@/device/files/files';
import { AppError } from '@/domain/base/errors';
import { customerList } from '@/exchange/lists/customer-list';
import { productList } from '@/exchange/lists/product-list';
import { readSheets } from '@/exchange/sheets/read-sheets';
import type { Sheet } from '@/exchange/sheets/sheet';
import { withProgress } from '@/features/shared/progress';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { ask } from '@/ui/overlays/dialog';
import { createStore } from '@/ui/store';

export interface PickedList {
  of: 'products' | 'customers';
  fileName: string;
  sheets: [Sheet, ...Sheet[]];
}

/**
 * The file that the import screen previews. It is too large for a route parameter, and is dropped when that
 * screen closes.
 */
export const pickedList = createStore<PickedList | null>(null);

/** Picks and reads a file, and opens its preview. Call it straight from a tap: a browser opens its picker only then. */
export async function importFile(of: PickedList['of']): Promise<void> {
  const file = await pickFile();
  if (!file) return;
  try {
    const sheets = await withProgress(t('sheets.reading'), (task) =>
      readSheets<string>(file, of === 'products' ? productList : customerList, task),
    );
    if (!sheets) return;
    pickedList.set({ of, fileName: file.name, sheets });
    router.navigate('/import');
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    // A dialog, because a notice would vanish before the remedy had been read.
    await ask({
      title: t('sheets.notRead'),
      body: describeError(error),
      choices: [{ answer: 'close', label: t('common.close') }],
    });
  }
}
