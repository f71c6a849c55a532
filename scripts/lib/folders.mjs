/** Where the browser app is built, and served from. WEB_DIR lets two builds stand side by side. */
export const webFolder = process.env.WEB_DIR ?? 'dist/web';

/** Where on its host the browser app will live: blank, or like `/billing`, however BASE_PATH spells that. */
export const basePath = (process.env.BASE_PATH ?? '')
  .split('/')
  .filter(Boolean)
  .map((part) => `/${encodeURIComponent(part)}`)
  .join('');

/** The settings of a second build, with which the tests try BASE_PATH. */
export const builtUnderPath = { BASE_PATH: 'shop/bills/', WEB_DIR: 'dist/web-path' };
