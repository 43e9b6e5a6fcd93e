import type { Page } from '@playwright/test';

import { viewports } from '@/playwright.config';
import { TEST_CENTRE, type TestOrganisation } from '@/test/server/test-organisation';

import { downloadExport } from './file-actions';
import { expect, signIn, test } from './fixtures';
import { expectMarkerStatus, offsetPosition, selectAround, tapMap } from './map-driver';

/** Ten columns in two rows, 40 m apart, with a loop drawn around C-1 to C-4 at the north end. */
async function selectFourOfTen(page: Page, organisation: TestOrganisation) {
  const assets = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      organisation.addAsset({
        reference: `C-${index + 1}`,
        ...offsetPosition(TEST_CENTRE, index % 2 === 0 ? -20 : 20, 100 - 40 * Math.floor(index / 2)),
      }),
    ),
  );
  await signIn(page, organisation.admin);
  await selectAround(page, assets.slice(0, 4));
  await expect(page.getByRole('heading', { name: '4 assets selected' })).toBeVisible();
  return assets;
}

test('a loop around 4 of 10 assets selects and exports those 4', async ({ page, organisation }) => {
  await selectFourOfTen(page, organisation);

  const csv = await downloadExport(page, 'Export list');

  expect(csv.match(/C-\d+/g)).toEqual(['C-1', 'C-2', 'C-3', 'C-4']);
});

test('a tap on a dimmed marker adds it to the selection', async ({ page, organisation }) => {
  const assets = await selectFourOfTen(page, organisation);
  await expectMarkerStatus(page, assets[4], undefined);

  await tapMap(page, assets[4]);

  await expect(page.getByRole('heading', { name: '5 assets selected' })).toBeVisible();
  await expectMarkerStatus(page, assets[4], 'ok');
});

test('a rotation that changes the layout keeps the selection', async ({ page, organisation }) => {
  await selectFourOfTen(page, organisation);

  const isPhone = page.viewportSize()!.width === viewports.phone.width;
  await page.setViewportSize(isPhone ? { width: 844, height: 390 } : { width: 744, height: 1133 });

  await expect(page.getByRole('heading', { name: '4 assets selected' })).toBeInViewport();
});

test("a selection's energy report totals the known wattage and lists the unknown", async ({
  page,
  organisation,
}) => {
  const lantern = { kind: 'Lantern', wattage_w: 70 };
  const assets = await Promise.all(
    [[lantern], [lantern], []].map((components, index) =>
      organisation.addAsset({
        reference: `700${index + 1}`,
        components,
        ...offsetPosition(TEST_CENTRE, index * 25 - 25, 30),
      }),
    ),
  );
  await signIn(page, await organisation.addUser('supervisor'));
  await selectAround(page, assets);

  await page.getByRole('button', { name: 'Energy report' }).click();

  await expect(page.getByText('574 kWh', { exact: true }).first()).toBeVisible();
  const unknownSection = page.getByRole('heading', { name: 'Unknown wattage' }).locator('../..');
  await expect(unknownSection.getByText(/^700\d$/)).toHaveText(['7003']);
});
