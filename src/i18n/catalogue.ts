import type { words } from './en';

export type Words = typeof words;

/** All that a language is. English has the keys, and no other catalogue compiles or builds without each of them. */
export interface Catalogue {
  /** In the language itself. */
  name: string;
  words: Words;
  /** An amount of rupees, such as `1250.50`, in words. */
  spell(rupees: string): string;
}
