import {defineConfig} from '@playwright/test';
import {chromiumPath} from './dev/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    viewport: {width: 390, height: 844},
    timezoneId: 'Asia/Kuala_Lumpur',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: chromiumPath()},
  },
});
