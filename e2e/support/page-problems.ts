import type { Page } from '@playwright/test';

import { PREVIEW_URL } from './preview-files';
import { getServerUrl } from './server';

function isForeignUrl(url: URL): boolean {
  const allowedHosts = [PREVIEW_URL, getServerUrl()].map((allowed) => new URL(allowed).host);
  return /^(http|ws)/.test(url.protocol) && !allowedHosts.includes(url.host);
}

/** Records uncaught errors, console errors and warnings, and requests to any other host. */
export async function recordPageProblems(page: Page, problems: string[]): Promise<void> {
  page.on('pageerror', (error) => problems.push(`Uncaught: ${error.stack || error.message}`));
  page.on('console', (message) => {
    // The browser's own entries, such as one for each refused request, have no arguments.
    const isFromScript = message.args().length > 0;
    if (isFromScript && ['error', 'warning'].includes(message.type())) {
      problems.push(`Console ${message.type()}: ${message.text()}`);
    }
  });
  page.on('websocket', (socket) => {
    if (isForeignUrl(new URL(socket.url()))) problems.push(`Socket to ${socket.url()}`);
  });
  await page.context().route(isForeignUrl, (route) => {
    problems.push(`Request to ${route.request().url()}`);
    return route.abort();
  });
}
