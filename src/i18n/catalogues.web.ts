import type { Catalogue } from './catalogue';
import { en } from './en';

/** The catalogues that have been fetched, by language tag. */
export const CATALOGUES: Record<string, Catalogue> = { en };

export async function fetchCatalogue(tag: string): Promise<void> {
  if (tag === 'hi') CATALOGUES.hi ??= (await import('./hi')).hi;
}
