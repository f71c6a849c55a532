// Adds to src/data/db/migrations.json whatever the schema has gained since the last migration.
// With --check it only fails if a migration is missing.
import { readFileSync, writeFileSync } from 'node:fs';
import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import * as schema from '../src/data/schema';

const MIGRATIONS = 'src/data/db/migrations.json';
const SNAPSHOT = 'src/data/schema/snapshot.json';

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));
const writeJson = (path: string, value: unknown) =>
  writeFileSync(path, `${JSON.stringify(value, null, 2)}\n`);

async function main(): Promise<void> {
  const before = readJson(SNAPSHOT);
  const after = await generateSQLiteDrizzleJson(schema);
  const statements = await generateSQLiteMigration(before, after);
  if (statements.length === 0) return console.log('The migrations match the schema.');
  if (process.argv.includes('--check')) throw new Error('The schema has changed. Run: npm run db:generate');

  writeJson(MIGRATIONS, [...readJson(MIGRATIONS), statements]);
  writeJson(SNAPSHOT, after);
  console.log(`Wrote a migration of ${statements.length} statements.`);
}

void main();
