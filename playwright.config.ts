import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/runner/chromium';

export const viewports = {
  phone: { width: 390, height: 844 },
  portrait: { width: 834, height: 1194 },
  landscape: { width: 1194, height: 834 },
};

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  // The map is drawn in software on a machine without a GPU.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    // The layout is unchanged, and software WebGL draws a quarter of the pixels.
    deviceScaleFactor: 0.5,
    locale: 'en-GB',
    // Differs from every test organisation's zone, so a time shown in the device's zone fails a test.
    timezoneId: 'America/New_York',
    permissions: ['geolocation'],
    geolocation: { latitude: 60.171, longitude: 24.9443, accuracy: 4 },
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: viewports.phone } },
    { name: 'tablet', use: { viewport: viewports.landscape } },
  ],
});
