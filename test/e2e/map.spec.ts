import { viewports } from '@/playwright.config';
import { TEST_CENTRE } from '@/test/server/test-organisation';

import { chooseFile } from './file-actions';
import { expect, openSignedIn, signIn, test } from './fixtures';
import {
  expectMarkerStatus,
  getViewport,
  offsetPosition,
  panMapSouth,
  tapMarker,
  waitForMap,
  zoomMap,
} from './map-driver';

test('a column and a sign at one position can both be opened', async ({ page, organisation }) => {
  const signType = await organisation.admin.api.post('/asset-types', {
    body: { name: 'Sign', icon: 'sign' },
  });
  const position = offsetPosition(TEST_CENTRE, 30, 0);
  await organisation.addAsset({ reference: 'C-1', ...position });
  await organisation.addAsset({ reference: 'S-1', type_id: signType.id, ...position });
  await signIn(page, organisation.admin);

  for (const reference of ['C-1', 'S-1']) {
    await tapMarker(page, position);
    await page
      .getByRole('dialog', { name: '2 assets here' })
      .getByRole('button', { name: reference })
      .click();
    await expect(page.getByRole('heading', { name: reference })).toBeVisible();
  }
});

test('a search result outside the street map opens its asset and leaves its marker uncovered', async ({
  page,
  organisation,
}) => {
  const asset = await organisation.addAsset({
    reference: 'FAR-7066',
    ...offsetPosition(TEST_CENTRE, 9000, 9000),
  });
  await signIn(page, organisation.admin);
  await waitForMap(page);

  await page.getByLabel('Search reference or street').fill('high 7066');
  await page.getByRole('button', { name: 'FAR-7066' }).click();

  await expect(page.getByRole('heading', { name: 'FAR-7066' })).toBeVisible();
  await expectMarkerStatus(page, asset, 'ok');
});

test('a tap on the open asset does not expand the cluster beneath it', async ({ page, organisation }) => {
  const asset = await organisation.addAsset({ reference: 'C-1' });
  await organisation.addAsset({ reference: 'C-2', ...offsetPosition(asset, 30, 0) });
  // Zooming out would move the marker under a phone's sheet.
  await page.setViewportSize(viewports.landscape);
  await signIn(page, organisation.admin);
  await tapMarker(page, asset);
  await page.getByRole('heading', { name: 'C-1' }).waitFor();
  await zoomMap(page, -2);
  // On a phone, zooming out moves the marker to the edge of the sheet.
  await panMapSouth(page);

  await tapMarker(page, asset);

  await waitForMap(page);
  expect((await getViewport(page)).zoom).toBe(14);
});

test('an uploaded map is downloaded once and kept across a restart', async ({ page, organisation }) => {
  let downloadCount = 0;
  page.on('request', (request) => {
    downloadCount += Number(request.method() === 'GET' && request.url().endsWith('/tile-archive'));
  });
  await openSignedIn(page, organisation.admin, '/settings/offline-map');

  await chooseFile(page, 'Upload a map', 'assets/map/default-area.pmtiles');
  await expect(page.getByText('Downloaded', { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByText('Downloaded', { exact: true })).toBeVisible();
  await waitForMap(page);

  expect(downloadCount).toBe(1);
});
