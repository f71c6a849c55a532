import { Linking, Share } from 'react-native';
import type { WhatsAppMessage } from '@/device/types';
import { AppError } from '@/domain/base/errors';
import { appLink } from './whatsapp-links';

const SHEET_OPENS_MS = 1000;

export const sendsFilesToWhatsApp: boolean = true;

export function hasWhatsApp(): Promise<boolean> {
  return Linking.canOpenURL('whatsapp://send').catch(() => false);
}

/** False when no app handles the link. */
export function openWhatsApp(message: WhatsAppMessage): Promise<boolean> {
  return Linking.openURL(appLink(message)).then(
    () => true,
    () => false,
  );
}

export async function shareText(text: string): Promise<void> {
  try {
    // iOS never answers once an app has been chosen and then cancelled. A sheet that cannot open fails at once.
    await Promise.race([
      Share.share({ message: text }),
      new Promise((resolve) => setTimeout(resolve, SHEET_OPENS_MS)),
    ]);
  } catch (cause) {
    throw new AppError('shareFailed', { cause });
  }
}
