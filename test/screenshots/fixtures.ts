import path from 'node:path';

import type { Page } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { TABLET_MIN_WIDTH } from '@/constants/design/tokens';
import { PROJECT_DIRECTORY } from '@/dev/runner/processes';
import { test as e2eTest, expect, getApiBaseUrl, signIn } from '@/test/e2e/fixtures';
import { waitForMap } from '@/test/e2e/map-driver';
import { signInToApi } from '@/test/server/test-organisation';

export { expect, openFromMore, openTab } from '@/test/e2e/fixtures';

/** The part of a demo login before the "@", such as "supervisor" or "empty". */
export function getDemoCredentials(login: string) {
  return { email: `${login}@lampwright.test`, password: 'lampwright-demo' };
}

// Every size and scheme shares the demo organisation. A state that changes data uses the organisation fixture.
export function signInToDemo(page: Page, login: string) {
  return signIn(page, getDemoCredentials(login));
}

export async function createDemoApi(login: string) {
  const { email, password } = getDemoCredentials(login);
  return (await signInToApi(getApiBaseUrl(), email, password)).api;
}

/** Waits for a map that a phone does not show, such as that of a detail pane. */
export async function waitForTabletMap(page: Page) {
  if (page.viewportSize()!.width >= TABLET_MIN_WIDTH) {
    await waitForMap(page);
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axeSource);
  }
  const { violations } = await page.evaluate(() =>
    window.axe.run({ iframes: false, resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

export const test = e2eTest.extend<{ capture: (name: string) => Promise<void> }>({
  /** Saves screenshots/<size>-<scheme>/<name>.png. With ACCESSIBILITY_SCAN=1 it also scans the page. */
  capture: ({ page }, provide, { project }) =>
    provide(async (name) => {
      await page.screenshot({
        path: path.join(PROJECT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      });
      if (process.env.ACCESSIBILITY_SCAN) {
        expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
      }
    }),
});
