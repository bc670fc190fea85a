import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContext } from '@playwright/test';

// No server listens here. A *.localhost origin is a secure context, which the camera requires.
export const PREVIEW_URL = 'http://pegboard.localhost';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../build/preview');

/** Serves the exported preview by interception, so that the app also starts while offline. */
export async function servePreviewFiles(context: BrowserContext): Promise<void> {
  await context.route(`${PREVIEW_URL}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const name = route.request().isNavigationRequest()
      ? 'index.html'
      : decodeURIComponent(pathname);
    const filePath = path.join(EXPORT_DIRECTORY, name);
    return route.fulfill(existsSync(filePath) ? { path: filePath } : { status: 404 });
  });
}
