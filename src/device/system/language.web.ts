export const phoneLanguages = (): (string | null)[] =>
  navigator.languages.map((tag) => new Intl.Locale(tag).language);

/** Sets the page's language, by which a browser's screen reader picks its voice. */
export function announceLanguage(tag: string): void {
  document.documentElement.lang = `${tag}-IN`;
}
