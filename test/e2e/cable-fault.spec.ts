import { TEST_CENTRE, type TestOrganisation } from '@/test/server/test-organisation';

import { expect, openSignedIn, openTab, test } from './fixtures';
import { expectMarkerStatus, offsetPosition, selectAround } from './map-driver';

function addThreeColumns(organisation: TestOrganisation) {
  return Promise.all(
    [-1, 0, 1].map((index) =>
      organisation.addAsset({ reference: `70${index + 2}`, ...offsetPosition(TEST_CENTRE, index * 70, 40) }),
    ),
  );
}

test('a new cable fault shows its assets as faulty', async ({ page, organisation }) => {
  const assets = await addThreeColumns(organisation);
  await openSignedIn(page, await organisation.addUser('supervisor'), '/faults');
  await page.getByRole('radio', { name: 'Cable faults' }).click();
  await page.getByRole('button', { name: 'New cable fault' }).click();

  await selectAround(page, assets);
  await page.getByRole('button', { name: 'Continue with 3 assets' }).click();
  await page.getByRole('button', { name: 'Create cable fault' }).click();

  await page.getByRole('button', { name: 'Mark located' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Map');
  for (const asset of assets) {
    await expectMarkerStatus(page, asset, 'faulty');
  }
});

test('closing a cable fault is refused with the number of its open ticket', async ({
  page,
  organisation,
}) => {
  const asset_ids = (await addThreeColumns(organisation)).map(({ id }) => id);
  const { api } = organisation.admin;
  const cableFault = await api.post('/cable-faults', { body: { asset_ids } });
  await api.post('/tickets', { body: { asset_ids, grouping: 'grouped', cable_fault_id: cableFault.id } });
  await openSignedIn(page, await organisation.addUser('supervisor'), '/faults');
  await page.getByRole('button', { name: 'Cable fault · 3 assets' }).click();

  await page.getByRole('button', { name: 'Close cable fault' }).click();
  await page.getByRole('button', { name: 'Supply restored' }).click();

  await expect(page.getByRole('alert')).toContainText('Complete or cancel T-1 first.');
});
