import { getLocales } from 'expo-localization';

/** The phone's languages, the most wanted first, without their regions. */
export const phoneLanguages = (): (string | null)[] => getLocales().map((locale) => locale.languageCode);

/** A phone's screen reader goes by the script. */
export const announceLanguage: (tag: string) => void = () => {};
