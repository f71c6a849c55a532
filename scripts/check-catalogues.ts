// Every build runs this first, since the bundler reads no types and would ship a missing text as its key.
import { CATALOGUES } from '@/i18n/catalogues';
import { en } from '@/i18n/en';

/** Each key, with the values that its text takes. */
function slotsOf(words: object, prefix = ''): string[] {
  return Object.entries(words).flatMap(([key, text]: [string, string | object]) => {
    if (typeof text !== 'string') return slotsOf(text, `${prefix}${key}.`);
    const values = [...new Set(text.match(/\{\{\w+\}\}/g))].sort();
    return text.trim() ? [[prefix + key, ...values].join(' ')] : [];
  });
}

for (const [tag, { words }] of Object.entries(CATALOGUES)) {
  const present = new Set(slotsOf(words));
  for (const slot of slotsOf(en.words).filter((wanted) => !present.has(wanted))) {
    console.error(`src/i18n/${tag} lacks ${slot}`);
    process.exitCode = 1;
  }
}
