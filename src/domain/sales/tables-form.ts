import { z } from 'zod';
import { AppError } from '@/domain/base/errors';
import { optionalField } from '@/domain/base/fields';
import { MAX_TABLES } from '@/domain/base/limits';
import { readCount } from '@/domain/base/typed-numbers';

function parseTables(text: string): number {
  const tables = readCount(text, MAX_TABLES);
  if (tables === null) throw new AppError('tablesInvalid');
  return tables;
}

export const tablesForm = z.object({ tables: optionalField(parseTables, 0) });
