import type { Page } from '@playwright/test';

import { signIn } from '@/test/e2e/fixtures';
import { tapMarker, waitForMap } from '@/test/e2e/map-driver';

import { expect, openFromMore, openTab, signInToDemo, test, waitForTabletMap } from './fixtures';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** A phone opens a detail over its list; a tablet shows both. */
async function returnToList(page: Page) {
  if (await getButton(page, 'Back').isVisible()) {
    await getButton(page, 'Back').click();
  }
}

test('fault list and detail', async ({ page, capture }) => {
  await signInToDemo(page, 'supervisor');
  await openTab(page, 'Faults');
  await getButton(page, 'Select').waitFor();
  await waitForTabletMap(page);
  await capture('fault-list');

  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: /F-\d+/ }).first().click();
  await waitForTabletMap(page);
  await capture('fault-list-selection');
  await getButton(page, 'Cancel fault').first().click();
  await getButton(page, 'Cancel 1 fault').click();
  await expect(page.getByText('Give a reason.')).toBeVisible();
  await capture('fault-cancel-validation');
  await getButton(page, 'Keep open').click();
  await getButton(page, 'Done').click();

  await page.getByRole('checkbox', { name: 'Fixed' }).click();
  await getButton(page, /F-\d+.*Fixed/)
    .first()
    .click();
  await waitForMap(page);
  await capture('fault-detail');

  await getButton(page, /Column · /).click();
  await getButton(page, 'Show on map').waitFor();
  await waitForMap(page);
  await capture('asset-detail');
});

test('fault reporting', async ({ page, capture, organisation, context }) => {
  const asset = await organisation.addAsset({
    reference: '706682',
    street: 'Kaivokatu',
    components: [{ kind: 'Lantern', wattage_w: 42 }],
  });
  await signIn(page, organisation.admin);
  await openTab(page, 'Faults');
  await expect(page.getByText('No unresolved faults')).toBeVisible();
  await capture('fault-list-empty');

  await openTab(page, 'Map');
  await tapMarker(page, asset);
  await getButton(page, 'Choose another fault').click();
  await capture('fault-code-picker');

  await context.setOffline(true);
  await getButton(page, 'Lamp out P2').click();
  await getButton(page, 'Undo').waitFor();
  await capture('fault-reported-offline');

  await context.setOffline(false);
  await getButton(page, /^Lamp out F-1/).waitFor();
  await getButton(page, /^Report fault/).click();
  await expect(page.getByText('Already reported')).toBeVisible();
  await waitForMap(page);
  await capture('fault-already-reported');
});

test('cable faults', async ({ page, capture }) => {
  await signInToDemo(page, 'supervisor');
  await openTab(page, 'Faults');
  await page.getByRole('radio', { name: 'Cable faults' }).click();
  await getButton(page, /^Cable fault · /)
    .first()
    .waitFor();
  await waitForTabletMap(page);
  await capture('cable-fault-list');

  await getButton(page, /^Cable fault · /)
    .first()
    .click();
  await waitForMap(page);
  await capture('cable-fault-detail');

  await getButton(page, 'Edit cable fault').click();
  await getButton(page, 'Save changes').waitFor();
  await waitForTabletMap(page);
  await capture('cable-fault-form');

  await getButton(page, 'Change on map').click();
  await waitForMap(page);
  await capture('cable-fault-assets');
});

test('claims', async ({ page, capture }) => {
  await signInToDemo(page, 'admin');
  await openFromMore(page, 'Guarantee claims');
  await getButton(page, 'Select').waitFor();
  await waitForTabletMap(page);
  await capture('claim-list');

  await getButton(page, /Flagged/)
    .first()
    .click();
  await getButton(page, 'Accept').waitFor();
  await waitForMap(page);
  await capture('claim-detail');
  await getButton(page, 'Reject').click();
  await page.getByLabel('Reason').waitFor();
  await capture('claim-reject');
  await getButton(page, 'Close').click();

  await returnToList(page);
  await page.getByRole('checkbox', { name: 'Accepted' }).click();
  await getButton(page, /Accepted/)
    .first()
    .click();
  await waitForMap(page);
  await getButton(page, 'Mark recovered').click();
  await page.getByLabel('Amount').fill('185.50');
  await capture('claim-recover');
});

test('cable faults and claims without data', async ({ page, capture }) => {
  await signInToDemo(page, 'empty');
  await openFromMore(page, 'Guarantee claims');
  await expect(page.getByText('No flagged claims')).toBeVisible();
  await capture('claim-list-empty');

  await openTab(page, 'Faults');
  await page.getByRole('radio', { name: 'Cable faults' }).click();
  await expect(page.getByText('No open cable faults')).toBeVisible();
  await capture('cable-fault-list-empty');

  await getButton(page, 'New cable fault').click();
  await waitForMap(page);
  await capture('cable-fault-new');
});
