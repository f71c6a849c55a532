import { createInstance, type TFunction } from 'i18next';
import { formatForTyping } from '@/domain/base/format';
import type { Catalogue } from './catalogue';
import { CATALOGUES } from './catalogues';
import { en } from './en';

/** Each language's name, in that language. A new one is a folder, listed here and in `catalogues`. */
const LANGUAGES = { en: 'English', hi: 'हिन्दी' };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue['words'] };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en.words } },
  initAsync: false,
  // React escapes for screens, and documents escape for HTML.
  interpolation: { escapeValue: false },
});

/** Hands a language's texts to i18next when they are first wanted. False if there are none. */
function prepare(tag: string): boolean {
  const catalogue = CATALOGUES[tag];
  if (catalogue && !i18n.hasResourceBundle(tag, 'translation'))
    i18n.addResourceBundle(tag, 'translation', catalogue.words);
  return catalogue !== undefined;
}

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
  return tag && prepare(tag) ? withLanguageHelpers(i18n.getFixedT(tag), () => tag) : t;
}

/** The first of the wanted languages that the app has. */
export const languageAmong = (wanted: (string | null)[]): string =>
  wanted.find((tag) => tag !== null && tag in LANGUAGES) ?? 'en';

/** Makes that the app's language, and gives its tag. In a browser, its catalogue must have been fetched. */
export function chooseLanguage(wanted: (string | null)[]): string {
  const tag = languageAmong(wanted);
  prepare(tag);
  void i18n.changeLanguage(tag);
  return tag;
}

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({ value, label }));
