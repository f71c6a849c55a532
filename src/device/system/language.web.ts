export const phoneLanguages = (): (string | null)[] =>
  navigator.languages.map((tag) => new Intl.Locale(tag).language);

/** A browser's screen reader picks its voice by this. */
export function announceLanguage(tag: string): void {
  document.documentElement.lang = `${tag}-IN`;
}
