import { listCategories } from '@/data/products/tiles';
import { useRead } from '@/state/use-read';

const NONE: string[] = [];

export const useCategories = (businessId: string): string[] =>
  useRead(['categories', businessId], (db) => listCategories(db, businessId)).data ?? NONE;
