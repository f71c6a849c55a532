import { Linking, Share } from 'react-native';
import { AppError } from '@/domain/base/errors';
import type { WhatsAppMessage } from './share-types';
import { appLink, fitsAppLink } from './whatsapp-links';

const SHEET_OPENS_MS = 1000;

export const sharesPdfs = (): boolean => true;
export const fitsWhatsApp = fitsAppLink;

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
    // The promise never settles on iOS if the owner picks an app and then cancels. A sheet that cannot open rejects at
    // once, so it is enough to wait a moment.
    await Promise.race([
      Share.share({ message: text }),
      new Promise((resolve) => setTimeout(resolve, SHEET_OPENS_MS)),
    ]);
  } catch (cause) {
    throw new AppError('shareFailed', { cause });
  }
}
