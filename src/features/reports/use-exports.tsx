import { strToU8 } from 'fflate';
import { listBusyDays } from '@/data/reports/books';
import { listFilings } from '@/data/reports/filers';
import { readGstReturn } from '@/data/reports/filings';
import { listProblems } from '@/data/reports/problems';
import { saveFile } from '@/device/files/files';
import type { Period } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { wholeMonths } from '@/domain/base/periods';
import type { Filing } from '@/domain/gst/gst-return';
import { withProgress } from '@/features/shared/progress';
import { t } from '@/i18n';
import { formatPeriod } from '@/i18n/dates';
import { useDailyBackup } from '@/state/daily-backup';
import { useDatabase } from '@/state/database';
import { loadLater } from '@/state/later';
import { useBusiness } from '@/state/setup';
import { showMenu } from '@/ui/overlays/menu';
import { present } from '@/ui/overlays/present';
import { useAction } from '@/ui/use-action';
import { ProblemsSheet } from './problems-sheet';

const loadWriters = async () => (await loadLater()).writers;

export function useExports(period: Period) {
  const business = useBusiness();
  const database = useDatabase();
  const { aside } = useDailyBackup();
  const months = wholeMonths(period);
  const nothingToFile = () => new AppError('nothingToFile', { params: { period: formatPeriod(months) } });

  async function readFilings() {
    const periods = await database.read((db) => listFilings(db, business.id, months));
    return {
      periods,
      filings: periods.flatMap((part) =>
        part.gstins.map((gstin): Filing => ({ gstin, period: part.period })),
      ),
    };
  }

  /** Whatever the portal would reject is put to the owner first. False if they back out. */
  async function mayExport(filings: Filing[]): Promise<boolean> {
    if ((await database.read((db) => listProblems(db, business.id, filings))).none) return true;
    return (await present<true>((onDone) => <ProblemsSheet filings={filings} onDone={onDone} />)) === true;
  }

  async function exportOne(filing: Filing) {
    if (!(await mayExport([filing]))) return;
    const { gstr1FileName, gstr1Json } = await loadWriters();
    const gst = await database.read((db) => readGstReturn(db, filing));
    const file = {
      fileName: gstr1FileName(gst),
      extension: 'json',
      mimeType: 'application/json',
      title: t('reports.gstr1'),
    };
    await (await saveFile(file, (write) => write(strToU8(gstr1Json(gst))))).handOver();
  }

  const exportGstr1 = useAction(async () => {
    const { filings } = await readFilings();
    if (!filings[0]) throw nothingToFile();
    if (filings.length === 1) return exportOne(filings[0]);
    await showMenu(
      t('reports.whichReturn'),
      filings.map((filing) => ({
        label: formatPeriod(filing.period),
        detail: filing.gstin,
        run: () => exportOne(filing),
      })),
    );
  });

  const hasBooks = async () =>
    (await database.read((db) => listBusyDays(db, business.id, months))).length > 0;

  async function exportZip(
    writer: 'writeAccountantZip' | 'writeTallyZip',
    name: 'reports.accountantFile' | 'accountant.tallyFile',
    title: string,
  ) {
    const books = { businessId: business.id, period: months, now: Date.now() };
    const saved = await withProgress(t('reports.preparing'), async (task) => {
      const { monthsName, [writer]: writeZip } = await loadWriters();
      const fileName = t(name, { name: business.name, period: monthsName(months) });
      const file = { fileName, extension: 'zip', mimeType: 'application/zip', title };
      return aside(() =>
        saveFile(file, (write) => database.snapshot((db) => writeZip(db, books, write, task))),
      );
    });
    await saved?.handOver();
  }

  const sendToAccountant = useAction(async () => {
    const { periods, filings } = await readFilings();
    if (periods.length === 0 && !(await hasBooks())) throw nothingToFile();
    if (await mayExport(filings))
      await exportZip('writeAccountantZip', 'reports.accountantFile', t('reports.accountant'));
  });

  const exportForTally = useAction(async () => {
    if (!(await hasBooks())) throw nothingToFile();
    await exportZip('writeTallyZip', 'accountant.tallyFile', t('accountant.tally'));
  });

  return { exportGstr1, sendToAccountant, exportForTally };
}
