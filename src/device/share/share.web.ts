import { safeFileName } from '@/device/files/file-name';
import { download } from '@/device/files/files.web';
import { AppError } from '@/domain/base/errors';
import type { WhatsAppMessage } from './share-types';
import { webLink } from './whatsapp-links';

// The owner closed the sheet, or it is open already.
const NOT_FAILURES = ['AbortError', 'InvalidStateError'];

export const sendsFilesToWhatsApp: boolean = false;

/** Always true: a browser cannot tell whether WhatsApp is installed, and wa.me works either way. */
export async function hasWhatsApp(): Promise<boolean> {
  return true;
}

/** Call it from the tap, with no slow work before it: popup blockers allow only a few seconds. */
export async function openWhatsApp(message: WhatsAppMessage): Promise<boolean> {
  const link = { href: webLink(message), target: '_blank', rel: 'noopener noreferrer' };
  Object.assign(document.createElement('a'), link).click();
  return true;
}

export async function shareText(text: string): Promise<void> {
  if ('share' in navigator) return webShare({ text });
  download(
    new Blob([text], { type: 'text/plain;charset=utf-8' }),
    `${safeFileName(text.split('\n', 1).join())}.txt`,
  );
}

export async function webShare(data: ShareData): Promise<void> {
  try {
    await navigator.share(data);
  } catch (cause) {
    if (cause instanceof DOMException && NOT_FAILURES.includes(cause.name)) return;
    throw new AppError('shareFailed', { cause });
  }
}
