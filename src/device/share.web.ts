import { AppError } from '@/domain/errors';

import { safeFileName } from './file-name';
import type { WhatsAppMessage } from './types';
import { webLink } from './whatsapp-links';

// The owner closed the sheet, or it is open already.
const NOT_FAILURES = ['AbortError', 'InvalidStateError'];

export const sendsFilesToWhatsApp: boolean = false;

/** A browser cannot tell, and wa.me works either way. */
export async function hasWhatsApp(): Promise<boolean> {
  return true;
}

/** Call it from the tap, with no slow work before it: popup blockers allow only a few seconds. */
export async function openWhatsApp(message: WhatsAppMessage): Promise<boolean> {
  clickLink({ href: webLink(message), target: '_blank', rel: 'noopener noreferrer' });
  return true;
}

export async function shareText(text: string): Promise<void> {
  if (!navigator.share) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' }));
    clickLink({ href, download: `${safeFileName(text.split('\n', 1).join())}.txt` });
    return;
  }
  try {
    await navigator.share({ text });
  } catch (cause) {
    if (cause instanceof DOMException && NOT_FAILURES.includes(cause.name)) return;
    throw new AppError('shareFailed', { cause });
  }
}

function clickLink(link: Partial<HTMLAnchorElement>) {
  Object.assign(document.createElement('a'), link).click();
}
