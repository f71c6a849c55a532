import { announceLanguage, phoneLanguages } from '@/device/system/language';
import { chooseLanguage, languageAmong } from '@/i18n';
import { fetchCatalogue } from '@/i18n/catalogues';

/** Switches to the owner's chosen language, or else the phone's, and returns its tag. */
export async function applyLanguage(chosen: string | null): Promise<string> {
  const tag = languageAmong([chosen, ...phoneLanguages()]);
  await fetchCatalogue(tag);
  chooseLanguage([tag]);
  announceLanguage(tag);
  return tag;
}
