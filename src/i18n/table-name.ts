import { TAKEAWAY } from '@/domain/sales/tables';
import { t } from '.';

export const tableName = (table: number): string =>
  table === TAKEAWAY ? t('tables.takeaway') : t('tables.name', { table });
