// What the data layer takes from Drizzle and SQLite beyond their documentation. See docs/libraries.md.
import { sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { openNodeDriver } from '@test/support/node-driver';
import { drizzleOver } from './database';
import { explain } from './sqlite-errors';
import { insertRows, ONE_PAGE, PAGE_SIZE } from './statements';

const notes = sqliteTable('notes', {
  id: integer().primaryKey(),
  pinned: integer({ mode: 'boolean' }),
  tags: text({ mode: 'json' }).$type<string[]>(),
});

async function openNotes() {
  const driver = openNodeDriver();
  await driver.execute('create table notes (id integer primary key, pinned integer, tags text)');
  return drizzleOver(driver);
}

test('Drizzle writes the size of a page into the statement, and binds nothing', async () => {
  const db = await openNotes();
  expect(db.select({ id: notes.id }).from(notes).limit(ONE_PAGE).toSQL()).toMatchObject({
    sql: `select "id" from "notes" limit ${PAGE_SIZE}`,
    params: [],
  });
});

test('Drizzle’s `get` gives the row, or undefined when there is none', async () => {
  const db = await openNotes();
  expect(await db.select().from(notes).get()).toBeUndefined();
  await db.insert(notes).values({ id: 7, pinned: true });
  expect(await db.select().from(notes).get()).toEqual({ id: 7, pinned: true, tags: null });
});

test('rows inserted through the columns’ own encoders read back as they were', async () => {
  const db = await openNotes();
  const rows = [
    { id: 1, pinned: true, tags: ['tea'] },
    { id: 2, pinned: false, tags: null },
  ];
  await insertRows(db as Parameters<typeof insertRows>[0], notes, rows);
  expect(await db.select().from(notes)).toEqual(rows);
});

test('Drizzle’s wrapper round a failure, which quotes the owner’s data, comes off', async () => {
  const db = await openNotes();
  const row = { id: 1, tags: ['a secret'] };
  await db.insert(notes).values(row);
  const failure = await db.insert(notes).values(row).catch(explain);
  expect(String(failure)).toContain('UNIQUE constraint failed');
  expect(String(failure)).not.toContain('a secret');
});

test('a full database is known by SQLite’s words', async () => {
  const db = await openNotes();
  await db.driver.query('PRAGMA max_page_count = 2', []);
  const failure = await db
    .insert(notes)
    .values({ tags: sql`zeroblob(100000)` })
    .catch(explain);
  expect(failure).toMatchObject({ code: 'storageFull' });
});
