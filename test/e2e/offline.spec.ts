import { installApiSwitch, waitUntilCached } from './api-switch';
import { chooseFile } from './file-actions';
import { expect, openSignedIn, signIn, test } from './fixtures';
import { getTextbox, pressButton } from './form-actions';
import { expectMarkerStatus, tapMarker } from './map-driver';

test('work completed offline shows as queued, survives a reload and syncs once', async ({
  page,
  organisation,
}) => {
  const { api } = organisation.admin;
  const operative = await organisation.addUser('operative');
  const asset = await organisation.addAsset({
    reference: '7001',
    components: [{ kind: 'Lantern', wattage_w: 70 }],
  });
  const {
    items: [ticket],
  } = await api.post('/tickets', {
    body: { asset_ids: [asset.id], grouping: 'grouped', assignee_id: operative.user.id },
  });
  const ticketCard = page.getByRole('button', { name: /T-1 · 7001/ });
  const setApiReachable = await installApiSwitch(page);
  await openSignedIn(page, operative, '/tickets');
  await ticketCard.waitFor();
  await waitUntilCached(page, asset.id);
  await setApiReachable(false);
  await page.reload();

  await ticketCard.click();
  await pressButton(page, 'Complete work');
  await pressButton(page, 'Replace Lantern');
  await getTextbox(page, 'Wattage').fill('40');
  await chooseFile(page, 'Choose photos', 'assets/images/icon.png');
  await page.getByText('Photos · 1 of 5').waitFor();
  await pressButton(page, 'Submit work');
  await page.getByRole('button', { name: 'Submit work' }).waitFor({ state: 'hidden' });
  await page.goto('/tickets');

  await expect(page.getByText('Working offline')).toBeVisible();
  await expect(ticketCard).toContainText('Queued');

  await setApiReachable(true);

  await expect
    .poll(() => api.get('/tickets/{id}', { path: ticket }))
    .toMatchObject({ status: 'completed', work_records: [{ photos: [{}] }] });
  await expect(ticketCard).toBeHidden();
  const { components } = await api.get('/assets/{id}', { path: asset });
  expect(components.filter((component) => !component.removed_on)).toMatchObject([{ wattage_w: 40 }]);
});

test('after a cold start offline, a viewed asset opens from the map and takes a fault', async ({
  page,
  organisation,
}) => {
  const asset = await organisation.addAsset({ reference: '7001' });
  const setApiReachable = await installApiSwitch(page);
  await signIn(page, await organisation.addUser('operative'));
  await waitUntilCached(page, asset.id);
  await setApiReachable(false);
  await page.reload();

  await tapMarker(page, asset);
  await page.getByRole('button', { name: 'Report fault' }).click();

  await expect(page.getByRole('button', { name: /^Lamp out.*Queued/ })).toBeVisible();
  await expectMarkerStatus(page, asset, 'faulty');

  await setApiReachable(true);

  await expect(page.getByRole('button', { name: /^Lamp out F-1/ })).toBeVisible();
});

test('a fault from another device recolours the marker without panning', async ({ page, organisation }) => {
  const asset = await organisation.addAsset({ reference: '7001' });
  await signIn(page, await organisation.addUser('operative'));
  await expectMarkerStatus(page, asset, 'ok');

  await organisation.reportFault(asset.id);

  await expectMarkerStatus(page, asset, 'faulty');
});
