// Writes the migration from the last released format to today's schema, in place of any earlier attempt at it.
// With --check it only fails if that migration is out of date.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import * as schema from '../src/data/schema';

const MIGRATIONS = 'src/data/db/migrations.json';

/** Each table that the statements make, by its name. */
function tablesMadeBy(statements: string[]) {
  const db = new Sqlite(':memory:');
  db.exec(`PRAGMA foreign_keys = OFF; ${statements.join('\n')}`);
  const column = (query: string, ...values: string[]) => db.prepare(query).pluck().all(values) as string[];
  return new Map(
    column("select name from sqlite_master where type = 'table' order by name").map((name) => [
      name,
      {
        definition: column(
          "select sql || ';' from sqlite_master where tbl_name = ? and sql not null order by type desc, name",
          name,
        ),
        columns: column('select name from pragma_table_info(?)', name),
      },
    ]),
  );
}

/**
 * A table that has changed is copied aside as `old_<name>`, made afresh, and given back the columns that it kept.
 * `conversion` then runs, and may read those copies.
 */
function migration(released: string[], wanted: string[], conversion: string[]): string[] {
  const [before, after] = [tablesMadeBy(released), tablesMadeBy(wanted)];
  const differs = (name: string) =>
    before.get(name)?.definition.join() !== after.get(name)?.definition.join();
  const setAside = [...before.keys()].filter(differs);
  const made = [...after].filter(([name]) => differs(name));
  return [
    ...setAside.map((name) => `create table old_${name} as select * from ${name}; drop table ${name};`),
    ...made.flatMap(([name, { definition, columns }]) => {
      const kept = columns
        .filter((column) => before.get(name)?.columns.includes(column))
        .map((column) => `"${column}"`);
      return kept.length > 0
        ? [...definition, `insert into ${name} (${kept}) select ${kept} from old_${name};`]
        : definition;
    }),
    ...conversion,
    ...setAside.map((name) => `drop table old_${name};`),
  ];
}

function statementsIn(path: string): string[] {
  if (!existsSync(path)) return [];
  const script = readFileSync(path, 'utf8').replace(/^--.*$/gm, '');
  return (script.match(/[^;]+;/g) ?? []).map((statement) => statement.replace(/\s+/g, ' ').trim());
}

async function main(): Promise<void> {
  const stored = readFileSync(MIGRATIONS, 'utf8');
  const lastReleased = readdirSync('test/formats').filter((name) => /^\d+$/.test(name)).length;
  const released: string[][] = JSON.parse(stored).slice(0, lastReleased);
  const wanted = await generateSQLiteMigration(
    await generateSQLiteDrizzleJson({}),
    await generateSQLiteDrizzleJson(schema),
  );
  const next = migration(released.flat(), wanted, statementsIn(`src/data/db/format-${lastReleased + 1}.sql`));
  const text = `${JSON.stringify(next.length > 0 ? [...released, next] : released, null, 2)}\n`;

  if (text === stored) return console.log('The migrations match the schema.');
  if (process.argv.includes('--check')) throw new Error('The schema has changed. Run: npm run db:generate');
  writeFileSync(MIGRATIONS, text);
  console.log(`Wrote the migration to format ${lastReleased + 1}.`);
}

void main();
