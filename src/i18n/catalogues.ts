import type { Catalogue } from './catalogue';
import { en } from './en';
import { hi } from './hi';

/** The catalogues at hand, by language tag. Behind a getter, a language's modules run only if it is used. */
export const CATALOGUES: Record<string, Catalogue> = {
  en,
  get hi() {
    return hi;
  },
};

/** Only a browser has to fetch one. */
export const fetchCatalogue: (tag: string) => Promise<void> = async () => {};
