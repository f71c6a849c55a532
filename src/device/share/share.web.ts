import { safeFileName } from '@/device/files/file-name';
import { download } from '@/device/files/files.web';
import { AppError } from '@/domain/base/errors';
import type { WhatsAppMessage } from './share-types';
import { appLink, fitsAppLink, fitsWebLink, webLink } from './whatsapp-links';

// The owner closed the sheet, or it is open already.
const NOT_FAILURES = ['AbortError', 'InvalidStateError'];

/** How long Android may take to bring another app in front of the page. */
const APP_OPENS_MS = 3000;

const onAndroid = () => /Android/.test(navigator.userAgent);
// An iPad calls itself a Macintosh.
const onIos = () => /iPhone|iPad|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 0;
/** On a phone the app's own link keeps the text out of any web address. A computer may have only WhatsApp Web. */
const hasAppLink = () => onAndroid() || onIos();

const canShare = (file: File) => navigator.canShare?.({ files: [file] }) ?? false;
export const sharesPdfs = (): boolean => canShare(new File([], 'bill.pdf', { type: 'application/pdf' }));

/** Always true: a browser cannot tell whether WhatsApp is installed. */
export async function hasWhatsApp(): Promise<boolean> {
  return true;
}

export const fitsWhatsApp = (message: WhatsAppMessage): boolean =>
  hasAppLink() ? fitsAppLink(message) : fitsWebLink(message);

/** Call it from the tap, with no slow work before it: popup blockers allow only a few seconds. */
export async function openWhatsApp(message: WhatsAppMessage): Promise<boolean> {
  const link = hasAppLink()
    ? { href: appLink(message) }
    : { href: webLink(message), target: '_blank', rel: 'noopener noreferrer' };
  Object.assign(document.createElement('a'), link).click();
  // Safari says so itself when no app takes a link. Android does nothing.
  return !onAndroid() || pageIsLeft();
}

function pageIsLeft(): Promise<boolean> {
  const watching = new AbortController();
  return new Promise<boolean>((resolve) => {
    for (const event of ['blur', 'visibilitychange'])
      window.addEventListener(event, () => resolve(true), { signal: watching.signal });
    setTimeout(resolve, APP_OPENS_MS, false);
  }).finally(() => watching.abort());
}

/** Opens the share sheet with files, or downloads them. */
export async function shareFiles(files: File[], title: string): Promise<void> {
  const downloadAll = () => files.forEach((file) => download(file, file.name));
  if (!files.every(canShare)) return downloadAll();
  // A browser refuses to share when making the file has taken too long since the tap.
  await webShare({ files, title }).catch(downloadAll);
}

export async function shareText(text: string): Promise<void> {
  if ('share' in navigator) return webShare({ text });
  download(
    new Blob([text], { type: 'text/plain;charset=utf-8' }),
    `${safeFileName(text.split('\n', 1).join())}.txt`,
  );
}

async function webShare(data: ShareData): Promise<void> {
  try {
    await navigator.share(data);
  } catch (cause) {
    if (cause instanceof DOMException && NOT_FAILURES.includes(cause.name)) return;
    throw new AppError('shareFailed', { cause });
  }
}
