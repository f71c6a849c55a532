// Reads a sheet as a list of products or customers, with the owner's choices so far.
import { partOf, type Task } from '@/domain/base/long-work';
import { newAsker, type Answers, type Ask, type Question, type Reading } from '@/domain/importing/questions';
import { findLayout, type Columns, type ListKind } from './layout';
import { readRows, type ReadList } from './read-rows';
import { quoted, type Sheet } from './sheet';
import { samplesOf, surveyColumns, type FilledColumn } from './survey';

export interface Choices<Role extends string> {
  answers: Answers;
  /** What the owner has said that a column is, by its position. Null leaves it out. */
  roles: Record<number, Role | null>;
}

export const NO_CHOICES: Choices<never> = { answers: {}, roles: {} };

/** The columns of a sheet while their meanings are being settled. */
export interface ColumnTable<Role extends string> {
  ask: Ask;
  of(role: Role): FilledColumn | undefined;
  /** Those that have no meaning yet, and that the owner has not left out. */
  spare(shape?: FilledColumn['shape']): FilledColumn[];
  /** Gives the column this role in place of any other, and takes the role from any other column. */
  assign(role: Role, column: FilledColumn | undefined): void;
  isOwnersChoice(role: Role): boolean;
  /** The column as an answer, with a name and its cell for an example. */
  reading(column: FilledColumn): Reading<'price'>;
}

export interface AskingKind<Role extends string, Entry> extends ListKind<Role, Entry> {
  /** Settles by their cells, or by asking, the columns whose headings did not. */
  complete(table: ColumnTable<Role>): void;
  /** Joins the rows that are about one entry. */
  join?(entries: Entry[], ask: Ask, task: Task): Promise<Entry[]>;
}

export interface ListReading<Role extends string, Entry> extends ReadList<Entry> {
  columns: (FilledColumn & { role: Role | null })[];
  questions: Question[];
  /** False if a column that is needed is missing. There are then no entries. */
  isUsable: boolean;
}

export async function readList<Role extends string, Entry>(
  sheet: Sheet,
  kind: AskingKind<Role | 'name', Entry>,
  { answers, roles }: Choices<Role | 'name'>,
  task: Task,
): Promise<ListReading<Role | 'name', Entry>> {
  await task.progress(0);
  const found = findLayout(sheet.rows, kind);
  const filled = await surveyColumns(sheet, found, partOf(task, 0, 0.1));
  const { ask, questions } = newAsker(answers);
  const columns: Columns<Role | 'name'> = { ...found.columns };
  const roleOf = (at: number) =>
    (Object.keys(columns) as Role[]).find((role) => columns[role] === at) ?? null;
  function assign(role: Role | 'name' | null, at: number | undefined) {
    const former = at === undefined ? role : roleOf(at);
    if (former) delete columns[former];
    if (role && at !== undefined) columns[role] = at;
  }
  for (const [at, role] of Object.entries(roles)) assign(role, Number(at));

  const table: ColumnTable<Role | 'name'> = {
    ask,
    of: (role) => filled.find(({ at }) => at === columns[role]),
    spare: (shape) =>
      filled.filter((one) => !roleOf(one.at) && !(one.at in roles) && (!shape || one.shape === shape)),
    assign: (role, column) => assign(role, column?.at),
    isOwnersChoice: (role) => Object.values(roles).includes(role),
    reading({ at, heading, rows }) {
      const row = rows.find((cells) => /[1-9१-९]/.test(String(cells[at]))) ?? rows[0]!;
      return {
        answer: at,
        heading,
        example: [row[columns.name ?? -1], row[at]].flatMap((cell) => quoted(cell ?? '') || []).join(': '),
      };
    },
  };
  completeName(table);
  kind.complete(table);

  const isUsable = kind.isUsable(columns);
  const layout = { ...found, columns };
  const { entries, problems } = isUsable
    ? await readRows(sheet, layout, kind, partOf(task, 0.1, 0.95), ask)
    : { entries: [], problems: [] };
  return {
    entries: (await kind.join?.(entries, ask, partOf(task, 0.95, 1))) ?? entries,
    problems,
    questions,
    isUsable,
    columns: filled.map((column) => ({ ...column, role: roleOf(column.at) })),
  };
}

/** Names are words that seldom repeat. Under "Item" there may be only codes. */
function completeName(table: ColumnTable<'name'>): void {
  const [matched, words] = [table.of('name'), table.spare('words')];
  if (table.isOwnersChoice('name') || matched?.shape === 'words' || words.length === 0) return;
  const named = words.filter(({ key }) => /\b(name|naam)\b|नाम/.test(key));
  const likely = named.length > 0 ? named : words;
  if (!matched && likely.length === 1) return table.assign('name', likely[0]);
  const variety = ({ cells }: FilledColumn) =>
    new Set(cells.filter((cell) => !/^\S*\d\S*$/.test(String(cell)))).size;
  const candidates = matched ? [matched, ...words] : words;
  const answer = table.ask('name', () => ({
    readings: candidates.map((column) => ({
      answer: column.at,
      heading: column.heading,
      example: samplesOf(column),
    })),
    usual: (matched && /\bname\b/.test(matched.key)
      ? matched
      : [...likely].sort((a, b) => variety(b) - variety(a))[0]!
    ).at,
  }));
  table.assign(
    'name',
    candidates.find(({ at }) => at === answer),
  );
}
