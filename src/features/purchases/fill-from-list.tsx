import type { Database } from '@/data/db/database';
import { matchGoods } from '@/data/purchases/match-goods';
import { pickFile } from '@/device/files/files';
import { AppError } from '@/domain/base/errors';
import type { ReadableFile } from '@/domain/base/long-work';
import type { Answers, Reading } from '@/domain/importing/questions';
import type { Draft } from '@/domain/sales/bill';
import { readSupplierList } from '@/exchange/lists/purchase-list';
import { QuestionCard } from '@/features/importing';
import { withProgress } from '@/features/shared/progress';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { ask } from '@/ui/overlays/dialog';
import { present } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { FillSheet } from './fill-sheet';

/** The draft, filled from a file that the owner picks and checks. Call it straight from a tap, as a browser requires. */
export async function fillFromList(
  database: Database,
  businessId: string,
  draft: Draft,
): Promise<Draft | null> {
  const file = await pickFile();
  if (!file) return null;
  try {
    const read = await readAsking(file, database, businessId);
    return read && (await present<Draft>((onDone) => <FillSheet {...read} draft={draft} onDone={onDone} />));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const choices = [{ answer: 'close', label: t('common.close') }];
    await ask({ title: t('sheets.notRead'), body: describeError(error), choices });
    return null;
  }
}

/** Reads the file again after each answer, until nothing is left to ask. Null if the owner gives up. */
async function readAsking(file: ReadableFile, database: Database, businessId: string) {
  for (let answers: Answers = {}; ;) {
    const read = await withProgress(t('sheets.reading'), async (task) => {
      const list = await readSupplierList(file, task, answers);
      return { list, matched: await database.read((db) => matchGoods(db, businessId, list.entries)) };
    });
    const question = read?.list.question;
    if (!question) return read;
    const answer = await present<Reading['answer']>((onDone) => (
      <Sheet title={t('purchases.list.title')} onClose={() => onDone(null)}>
        <QuestionCard question={question} onAnswer={onDone} />
      </Sheet>
    ));
    if (answer === null) return null;
    answers = { ...answers, [question.topic]: answer };
  }
}
