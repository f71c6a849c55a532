// Prints what the app would read from a file of products, or with --customers of customers. It saves nothing.
import { parseArgs } from 'node:util';
import { AppError } from '@/domain/base/errors';
import { customerList } from '@/exchange/lists/customer-list';
import { productList } from '@/exchange/lists/product-list';
import { findLayout, type ListKind } from '@/exchange/sheets/layout';
import { readRows } from '@/exchange/sheets/read-rows';
import { readSheets } from '@/exchange/sheets/read-sheets';
import { describeError, describeRowProblem } from '@/i18n/errors';
import { fileAt, UNWATCHED } from './lib/plain-files';

async function preview(path: string, name: string, kind: ListKind<string, unknown>) {
  try {
    const [sheet] = await readSheets(await fileAt(path), kind, UNWATCHED);
    const layout = findLayout(sheet.rows, kind);
    const { entries, problems } = await readRows(sheet, layout, kind, UNWATCHED);
    return {
      [name]: entries,
      problems: problems.map((problem) => ({ row: problem.row, message: describeRowProblem(problem) })),
      sheet: sheet.name,
      columns: Object.fromEntries(
        Object.entries(layout.columns).map(([role, at = -1]) => [role, layout.headings[at]]),
      ),
    };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    process.exitCode = 1;
    console.error(describeError(error));
    return { [name]: [], problems: [{ row: error.params.row ?? null, message: describeError(error) }] };
  }
}

async function main() {
  const { values, positionals } = parseArgs({
    options: { customers: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [path] = positionals;
  if (!path || positionals.length > 1)
    throw new Error('Usage: npm run -s import:preview -- [--customers] FILE');
  const result = await (values.customers
    ? preview(path, 'customers', customerList)
    : preview(path, 'products', productList));
  console.log(JSON.stringify(result, null, 2));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
});
