import { buildGuaranteedLantern } from '@/test/buildGuaranteedLantern';

import { expect, openFromMore, signIn, test } from './fixtures';
import { expectMarkerStatus, tapMarker } from './map-driver';

test('one tap reports the default fault', async ({ page, organisation }) => {
  const asset = await organisation.addAsset({ reference: '7001' });
  await signIn(page, await organisation.addUser('operative'));
  await tapMarker(page, asset);

  await page.getByRole('button', { name: 'Report fault' }).click();

  await expect(page.getByRole('button', { name: /^Lamp out F-1/ })).toBeInViewport({ ratio: 1 });
  await expectMarkerStatus(page, asset, 'faulty');
});

test('a second report opens the existing fault and creates none', async ({ page, organisation }) => {
  const asset = await organisation.addAsset({ reference: '7001' });
  await signIn(page, await organisation.addUser('clerk'));
  await tapMarker(page, asset);
  await page.getByRole('button', { name: 'Report fault' }).click();
  await page.getByRole('button', { name: /^Lamp out F-1/ }).waitFor();

  await Promise.all([
    page.waitForResponse('**/sync'),
    page.getByRole('button', { name: 'Report fault' }).click(),
  ]);

  await expect(page.getByText('Already reported')).toBeVisible();
  expect((await organisation.admin.api.get('/faults')).items).toHaveLength(1);
});

test('a fault on a guaranteed component flags a claim that names the supplier', async ({
  page,
  organisation,
}) => {
  const asset = await organisation.addAsset({ reference: '7001', components: [buildGuaranteedLantern()] });
  await signIn(page, organisation.admin);
  await tapMarker(page, asset);

  await page.getByRole('button', { name: 'Report fault' }).click();

  await openFromMore(page, 'Guarantee claims');
  await expect(page.getByRole('button', { name: /^Brightway Flagged/ })).toBeVisible();
});
