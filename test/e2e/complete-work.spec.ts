import { expect, openFromMore, openSignedIn, signIn, test } from './fixtures';
import { getTextbox, pressButton, selectOption } from './form-actions';
import { expectMarkerStatus, tapMarker } from './map-driver';
import { addFaultyColumn, choosePhoto, openTicketCard, guaranteedLantern } from './ticket-actions';

test('completing work with a 40 W lantern updates the asset and its components', async ({
  page,
  organisation,
}) => {
  const { api } = organisation.admin;
  const operative = await organisation.addUser('operative');
  const { id } = await addFaultyColumn(organisation);
  await api.post('/tickets', {
    body: { asset_ids: [id], grouping: 'grouped', assignee_id: operative.user.id },
  });
  await openSignedIn(page, operative, '/tickets');
  await openTicketCard(page, /^Lamp out P2 T-1/);

  await pressButton(page, 'Complete work');
  await pressButton(page, 'Replace LED lantern');
  await getTextbox(page, 'Wattage').fill('40');
  await pressButton(page, 'Submit work');

  await expect(page.getByText('LED lantern · Aurora · 40 W').filter({ visible: true })).toBeVisible();
  await expect
    .poll(() => api.get('/assets/{id}', { path: { id } }))
    .toMatchObject({
      status: 'ok',
      components: [{ wattage_w: 40 }, { wattage_w: 70, removed_on: expect.any(String) }],
    });
  expect((await api.get('/assets/{id}', { path: { id } })).components[0].removed_on).toBeUndefined();
});

test('Fix now repairs an unticketed fault from the map', async ({ page, organisation }) => {
  const asset = await addFaultyColumn(organisation);
  await signIn(page, await organisation.addUser('operative'));
  await tapMarker(page, asset);

  await pressButton(page, 'Fix now');
  await page.getByRole('checkbox', { name: 'Repaired' }).click();
  await pressButton(page, 'Submit work');

  await expectMarkerStatus(page, asset, 'ok');
  await expect
    .poll(() => organisation.admin.api.get('/faults', { query: { status: 'fixed' } }))
    .toMatchObject({ items: [{ ticket: { number: 1, status: 'completed' } }] });
});

test('a fault passes from clerk to supervisor, operative and administrator', async ({
  page,
  organisation,
}) => {
  test.slow();
  const { api } = organisation.admin;
  const asset = await organisation.addAsset({ reference: '7001', components: [guaranteedLantern] });
  const operative = await organisation.addUser('operative', 'Crew 1');

  await test.step('a clerk reports it', async () => {
    await signIn(page, await organisation.addUser('clerk'));
    await tapMarker(page, asset);
    await pressButton(page, /^Report fault/);
    await expect(page.getByRole('button', { name: /^Lamp out F-1/ })).toBeVisible();
  });

  await test.step('a supervisor assigns a ticket', async () => {
    await openSignedIn(page, await organisation.addUser('supervisor'), '/faults');
    await pressButton(page, /^Lamp out/);
    await pressButton(page, 'Raise ticket');
    await selectOption(page, 'Assign to', 'Crew 1');
    await pressButton(page, 'Raise 1 ticket');
    await expect(page.getByText('Ticket T-1 raised')).toBeVisible();
  });

  await test.step('an operative completes it with a photo', async () => {
    await openSignedIn(page, operative, '/tickets');
    await openTicketCard(page, /^Lamp out P2 T-1/);
    await pressButton(page, 'Complete work');
    await page.getByRole('checkbox', { name: 'Lantern replaced' }).click();
    await choosePhoto(page);
    await Promise.all([page.waitForResponse('**/photos/*'), pressButton(page, 'Submit work')]);
    const thumbnail = page.getByRole('button', { name: 'View photo 1' }).locator('img').last();
    await thumbnail.scrollIntoViewIfNeeded();
    await expect(thumbnail).toHaveJSProperty('naturalWidth', 1600);
  });

  await test.step('an administrator recovers the claim', async () => {
    await openSignedIn(page, organisation.admin, '/more');
    await openFromMore(page, 'Guarantee claims');
    await pressButton(page, /^Brightway Flagged/);
    await pressButton(page, 'Accept');
    await pressButton(page, 'Mark recovered');
    await getTextbox(page, 'Amount').fill('120.55');
    await pressButton(page, 'Save amount');
    await expect
      .poll(() => api.get('/claims/summary'))
      .toMatchObject({ recovered_count: 1, total_recovered: '120.55' });
  });
});
