import { getLocales } from 'expo-localization';

/** The phone's languages, the most wanted first, without their regions. */
export const phoneLanguages = (): (string | null)[] => getLocales().map((locale) => locale.languageCode);

/** Nothing to do on a phone, whose screen reader picks its voice from the script of the text. */
export const announceLanguage: (tag: string) => void = () => {};
