import { announceLanguage, phoneLanguages } from '@/device/system/language';
import { chooseLanguage } from '@/i18n';

/** Switches to the owner's chosen language, or else the phone's, and returns its tag. */
export function applyLanguage(chosen: string | null): string {
  const tag = chooseLanguage([chosen, ...phoneLanguages()]);
  announceLanguage(tag);
  return tag;
}
