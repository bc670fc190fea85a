import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH');
  return executablePath;
}

const TIME_ZONE = 'America/Chicago';

export const SERVER = {
  command: 'server/.venv/bin/python -m dev.server --temporary',
  cwd: __dirname,
  env: { TZ: TIME_ZONE },
  wait: { stdout: /listening on port (?<e2e_server_port>\d+)/ },
  timeout: 300_000,
  // Lets the server drop its database.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
} as const;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  testIgnore: '**/e2e/screenshots/**',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
    actionTimeout: 15_000,
    // The preview is served by interception, and so does not count as a loopback page.
    permissions: ['local-network-access'],
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    screenshot: 'only-on-failure',
  },
  webServer: SERVER,
});
