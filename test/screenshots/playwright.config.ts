import { defineConfig } from '@playwright/test';

import e2eConfig, { viewports } from '@/playwright.config';

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  globalSetup: './global-setup.ts',
  timeout: 400_000,
  projects: Object.entries(viewports).flatMap(([sizeName, viewport]) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${sizeName}-${colorScheme}`,
      use: { viewport, colorScheme, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    })),
  ),
});
