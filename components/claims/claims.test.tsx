import { screen } from '@testing-library/react-native';

import { buildGuaranteedLantern } from '@/test/buildGuaranteedLantern';
import { enterText } from '@/test/formActions';
import { createTestDevice, pressText, renderApp } from '@/test/renderApp';

/** A device whose organisation has two flagged claims on one lantern. */
async function createDeviceWithClaims() {
  const device = createTestDevice();
  const api = device.getApi('admin');
  const asset = await device.addAsset({ reference: '7001', components: [buildGuaranteedLantern()] });
  for (const { code } of device.state.fault_codes.slice(0, 2)) {
    await device.reportFault(asset.id, { code });
  }
  const { items: claims } = await api.get('/claims');
  return { device, api, claims };
}

test('repeat claims on one component are grouped', async () => {
  const { device } = await createDeviceWithClaims();

  await renderApp({ device, path: '/claims' });

  expect(await screen.findByText('2 claims · Lantern · 7001')).toBeVisible();
});

test('an admin accepts several claims at once', async () => {
  const { device, api } = await createDeviceWithClaims();
  await renderApp({ device, path: '/claims' });
  await pressText('Select');
  await pressText('Select 2');

  await pressText('Accept');

  await screen.findByText('No flagged claims');
  expect(await api.get('/claims/summary')).toMatchObject({ accepted_count: 2 });
});

test('rejecting needs a reason', async () => {
  const { device, claims } = await createDeviceWithClaims();
  await renderApp({ device, path: `/claim/${claims[0].id}` });
  await pressText('Reject');

  await pressText('Reject 1 claim');

  expect(await screen.findByText('Give a reason.')).toBeVisible();
});

test('an accepted claim is marked recovered with its amount', async () => {
  const { device, api, claims } = await createDeviceWithClaims();
  await api.post('/claims/decide', { body: { claim_ids: [claims[0].id], status: 'accepted' } });
  await renderApp({ device, path: `/claim/${claims[0].id}` });
  await pressText('Mark recovered');

  await enterText('Amount', '1,250.50');
  await pressText('Save amount');

  expect(await screen.findByText('£1,250.50 recovered')).toBeVisible();
});

test('a supervisor reads a claim but cannot decide it', async () => {
  const { device, claims } = await createDeviceWithClaims();

  await renderApp({ device, role: 'supervisor', path: `/claim/${claims[0].id}` });

  await screen.findByText('Brightway');
  expect(screen.queryByText('Accept')).toBeNull();
});
