import type { words } from './en';

export type Words = typeof words;

/** One language's texts. English defines the keys, and another catalogue does not compile unless it has them all. */
export interface Catalogue {
  words: Words;
  /** An amount of rupees, such as `1250.50`, in words. */
  spell(rupees: string): string;
}
