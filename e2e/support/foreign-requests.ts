import type { BrowserContext } from '@playwright/test';

/** Fills with what any tab or worker asks of another origin. WhatsApp's page, which the owner opens, is allowed. */
export function watchForeignRequests(context: BrowserContext, appUrl: string): string[] {
  const foreign: string[] = [];
  context.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    const opensWhatsApp = origin === 'https://wa.me' && request.isNavigationRequest();
    if (protocol !== 'data:' && origin !== new URL(appUrl).origin && !opensWhatsApp)
      foreign.push(request.url());
  });
  return foreign;
}
