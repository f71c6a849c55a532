import { announceLanguage, phoneLanguages } from '@/device/system/language';
import { chooseLanguage } from '@/i18n';

/** The owner's choice, or else the phone's. Gives the tag of the language that the app now speaks. */
export function applyLanguage(chosen: string | null): string {
  const tag = chooseLanguage([chosen, ...phoneLanguages()]);
  announceLanguage(tag);
  return tag;
}
