import { Linking, Share } from 'react-native';

import { AppError } from '@/domain/errors';

import type { WhatsAppMessage } from './types';
import { appLink } from './whatsapp-links';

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
    await Share.share({ message: text });
  } catch (cause) {
    throw new AppError('shareFailed', { cause });
  }
}
