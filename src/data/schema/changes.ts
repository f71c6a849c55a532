import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ACTS } from '@/domain/backup/change';
import { requiredInteger, requiredText } from './columns';

/** A row for each transaction that changed the books. None is deleted, so serials have no gaps. */
export const changes = sqliteTable('changes', {
  serial: integer().primaryKey(),
  /** Random. After a restore, two sets of books have different changes under the same serial. */
  id: requiredText(),
  at: requiredInteger(),
  act: text({ enum: ACTS }).notNull(),
  subject: requiredText(),
  paise: integer(),
});
