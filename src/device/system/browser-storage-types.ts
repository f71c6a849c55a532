import type { Day } from '@/domain/base/dates';

/** What the owner has answered. It is about this browser alone, so no backup carries it and no restore changes it. */
export interface BrowserChoices {
  /** Of the daily download. `untold` is from the first one until the owner has read about it. */
  download?: 'untold' | 'on' | 'off';
  installPutOffOn?: Day;
}

export interface BrowserStorage extends BrowserChoices {
  /** The browser has not promised to keep the books. */
  clearable: boolean;
  /** How the app can be installed just now. */
  install: 'prompt' | 'homeScreen' | null;
}
