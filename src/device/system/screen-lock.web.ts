// A page cannot ask for the device's PIN, and whoever has the browser can read the site's data anyway.
import type { OwnerCheck } from './owner-check';

export const hasScreenLock = async (): Promise<boolean> => false;

export const checkOwner: (promptMessage: string, cancelLabel: string) => Promise<OwnerCheck> = async () =>
  'noScreenLock';
