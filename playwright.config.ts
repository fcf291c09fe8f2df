import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS, PHONE_OPTIONS } from './test/browser/support/browser-options';

/** `SCREENSHOT_SIZE=320x568 npm run screenshots` checks another phone size. */
const [width = 390, height = 844] = process.env.SCREENSHOT_SIZE?.split('x').map(Number) ?? [];
const viewport = { width, height };

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    launchOptions: BROWSER_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/browser/e2e', use: { locale: 'en-GB' } },
    { name: 'zh-Hans', testDir: 'test/browser/screenshots', use: { locale: 'zh-CN', viewport } },
    { name: 'en', testDir: 'test/browser/screenshots', use: { locale: 'en-GB', viewport } },
  ],
});
