import { createInstance, type TFunction } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translate = TFunction;

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes for screens, and documents escape for HTML.
  interpolation: { escapeValue: false },
});

/** Text in the app's language. Call it while rendering, never at the top of a module. */
export const t: Translate = i18n.t;
