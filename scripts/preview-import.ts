// Prints what the app would read from a file of products, or with --customers of customers. It saves nothing.
import { parseArgs } from 'node:util';
import { AppError } from '@/domain/base/errors';
import { isOpen, type Answers, type Question } from '@/domain/importing/questions';
import { customerList } from '@/exchange/lists/customer-list';
import { productList } from '@/exchange/lists/product-list';
import { readList, type AskingKind } from '@/exchange/sheets/read-list';
import { readSheets } from '@/exchange/sheets/read-sheets';
import { t } from '@/i18n';
import { describeError, describeRowProblem } from '@/i18n/errors';
import { fileAt, UNWATCHED } from './lib/plain-files';

const titleOf = ({ topic, about = '' }: Question) => t(`sheets.questions.${topic}`, { about, number: '' });

async function preview(path: string, name: string, kind: AskingKind<string, unknown>, answers: Answers) {
  try {
    const [sheet] = await readSheets(await fileAt(path), kind, UNWATCHED);
    const { entries, problems, questions, columns, isUsable } = await readList(
      sheet,
      kind,
      { answers, roles: {} },
      UNWATCHED,
    );
    const open = questions.filter(isOpen);
    if (!isUsable && open.length === 0) throw new AppError(kind.unusable);
    for (const question of open)
      console.error(`${titleOf(question)} Choose with --answer ${question.topic}=…`);
    if (!isUsable) process.exitCode = 1;
    return {
      [name]: entries,
      problems: [
        ...problems.map((problem) => ({
          row: problem.row,
          message: describeRowProblem(problem),
          cellOnly: problem.cellOnly,
        })),
        ...open.map((question) => ({ row: null, message: titleOf(question) })),
      ],
      questions: questions.map((question) => ({ question: titleOf(question), ...question })),
      sheet: sheet.name,
      columns: Object.fromEntries(columns.flatMap(({ role, heading }) => (role ? [[role, heading]] : []))),
      unusedColumns: columns.flatMap(({ role, heading }) => (role ? [] : heading)),
    };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    process.exitCode = 1;
    console.error(describeError(error));
    return { [name]: [], problems: [{ row: error.params.row ?? null, message: describeError(error) }] };
  }
}

/** Each is written as topic=answer, and a column as its position from 0. */
const answersIn = (given: string[] = []): Answers =>
  Object.fromEntries(
    given
      .map((pair) => pair.split('='))
      .map(([topic, answer = '']) => [topic, /^\d+$/.test(answer) ? Number(answer) : answer]),
  );

async function main() {
  const { values, positionals } = parseArgs({
    options: { customers: { type: 'boolean' }, answer: { type: 'string', multiple: true } },
    allowPositionals: true,
  });
  const [path] = positionals;
  if (!path || positionals.length > 1)
    throw new Error('Usage: npm run -s import:preview -- [--customers] [--answer TOPIC=ANSWER] FILE');
  const result = await (values.customers
    ? preview(path, 'customers', customerList, answersIn(values.answer))
    : preview(path, 'products', productList, answersIn(values.answer)));
  console.log(JSON.stringify(result, null, 2));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
});
