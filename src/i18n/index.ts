import { createInstance, type TFunction } from 'i18next';
import { formatForTyping } from '@/domain/base/format';
import type { Catalogue } from './catalogue';
import { en } from './en';
import { hi } from './hi';

/** The catalogues by language tag. A new language is one more folder, listed here. */
export const CATALOGUES: Record<string, Catalogue> = { en, hi };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue['words'] };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: Object.fromEntries(
    Object.entries(CATALOGUES).map(([tag, { words }]) => [tag, { translation: words }]),
  ),
  initAsync: false,
  // React escapes for screens, and documents escape for HTML.
  interpolation: { escapeValue: false },
});

export type Translate = TFunction & { tag(): string; amountInWords(paise: number): string };

function withLanguageHelpers(translate: TFunction, tag: () => string): Translate {
  // The amount goes in as text, so that no float rounds it.
  const amountInWords = (paise: number) => (CATALOGUES[tag()] ?? en).spell(formatForTyping(paise));
  return Object.assign(translate, { tag, amountInWords });
}

/** Text in the app's language. Call it while rendering, never at the top of a module. */
export const t = withLanguageHelpers(i18n.getFixedT(null, 'translation'), () => i18n.language);

/** Text in a business's bill language, which is the app's unless it has chosen one. */
export function billWords({ billLanguage: tag }: { billLanguage: string | null }): Translate {
  return tag && tag in CATALOGUES ? withLanguageHelpers(i18n.getFixedT(tag), () => tag) : t;
}

/** Takes the first of the wanted languages that there is a catalogue for, and gives its tag. */
export function chooseLanguage(wanted: (string | null)[]): string {
  const tag = wanted.find((candidate) => candidate !== null && candidate in CATALOGUES) ?? 'en';
  void i18n.changeLanguage(tag);
  return tag;
}

export const LANGUAGE_OPTIONS = Object.entries(CATALOGUES).map(([value, { name }]) => ({
  value,
  label: name,
}));
