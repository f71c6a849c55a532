// A phone never clears an installed app's files, so there is nothing to watch or to ask for.
import type { BrowserChoices, BrowserStorage } from './browser-storage-types';

const KEPT: BrowserStorage = { clearable: false, install: null };

export const watchBrowserStorage: () => void = () => {};
export const useBrowserStorage = (): BrowserStorage => KEPT;
export const rememberChoice: (choice: BrowserChoices) => void = () => {};
export const askToKeepStorage: () => void = () => {};
export const promptToInstall: () => Promise<void> = async () => {};
export const onEveryTap: (listener: () => void) => () => void = () => () => {};
