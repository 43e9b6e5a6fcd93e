import path from 'node:path';

import { chromium } from '@playwright/test';

import { buildBrandMarkSvg } from '@/constants/design/brandMark';
import { brandColors } from '@/constants/design/colors';

import { getChromiumLaunchOptions } from './runner/chromium';
import { PROJECT_DIRECTORY } from './runner/processes';

const IMAGE_PIXELS = 1024;

// Android masks the adaptive icon and the splash image to a circle of two thirds of their width.
const images = [
  {
    name: 'icon',
    markScale: 0.78,
    background: `linear-gradient(${brandColors.navyLight}, ${brandColors.navy})`,
  },
  { name: 'adaptive-icon', markScale: 0.56, background: 'none' },
  { name: 'splash', markScale: 0.66, background: 'none' },
];

async function generateAppIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_PIXELS, height: IMAGE_PIXELS } });
  for (const { name, markScale, background } of images) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="width: ${markScale * IMAGE_PIXELS}px">${buildBrandMarkSvg(brandColors.amber)}</div>
      </body>`);
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, `assets/images/${name}.png`),
      omitBackground: background === 'none',
    });
  }
  await browser.close();
}

void generateAppIcons();
