import { defineConfig } from '@playwright/test';

import baseConfig, { SERVER } from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../build/test-results',
  globalSetup: '../support/sign-in-demo-users.ts',
  timeout: 600_000,
  use: {
    ...baseConfig.use,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    contextOptions: { reducedMotion: 'reduce' },
  },
  webServer: { ...SERVER, command: `${SERVER.command} --demo` },
});
