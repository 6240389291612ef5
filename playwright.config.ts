import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 8300);
const previewDirectory = process.env.PREVIEW_DIRECTORY ?? 'dev/dist';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  outputDir: `test-results/${port}`,
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    permissions: ['camera'],
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
  projects: [{ name: 'e2e' }, { name: 'screenshots', testMatch: 'screenshots.capture.ts' }],
  webServer: {
    command: `sirv ${previewDirectory} --single --quiet --host localhost --port ${port}`,
    url: `http://localhost:${port}`,
  },
});
