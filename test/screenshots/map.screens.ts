import type { Page } from '@playwright/test';

import { measureDistanceMetres } from '@/lib/geometry/mercator';
import { signIn } from '@/test/e2e/fixtures';
import {
  dragThrough,
  getViewport,
  offsetPosition,
  startDrawing,
  tapMap,
  tapMarker,
  waitForMap,
  zoomMap,
} from '@/test/e2e/map-driver';
import { importPositions } from '@/test/map/importPositions';
import { TEST_CENTRE } from '@/test/server/test-organisation';

import { createDemoApi, expect, signInToDemo, test } from './fixtures';

const getSearchField = (page: Page) => page.getByLabel('Search reference or street');

/** The nearest to the centre, so that its history is populated and the map around it is complete. */
async function findRepairedColumnReference() {
  const api = await createDemoApi('supervisor');
  const { items } = await api.get('/faults', { query: { status: 'fixed', source: 'public', search: 'LC-' } });
  const columns = items.map(({ asset }) => asset).filter(({ status }) => status === 'ok');
  columns.sort(
    (first, second) => measureDistanceMetres(first, TEST_CENTRE) - measureDistanceMetres(second, TEST_CENTRE),
  );
  return columns[0].reference;
}

test('map and search', async ({ page, capture }) => {
  await signInToDemo(page, 'supervisor');
  await waitForMap(page);
  await capture('map');

  await zoomMap(page, -2);
  await capture('map-clusters');

  await page.getByRole('button', { name: 'Status' }).click();
  await page.getByRole('checkbox', { name: 'OK' }).click();
  await capture('map-legend');
  await page.getByRole('checkbox', { name: 'OK' }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await getSearchField(page).fill('no such street');
  await expect(page.getByText('No matches')).toBeVisible();
  await capture('map-search-no-results');

  await getSearchField(page).fill('kaivo');
  await expect(page.getByRole('heading', { name: 'Streets' })).toBeVisible();
  await capture('map-search');

  const reference = await findRepairedColumnReference();
  await getSearchField(page).fill(reference);
  await page.getByRole('button', { name: reference }).click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await waitForMap(page);
  await capture('map-asset');

  await zoomMap(page, 1);
  await capture('map-references');
});

test('selection', async ({ page, capture }) => {
  await signInToDemo(page, 'supervisor');
  await startDrawing(page);
  const { centre, size } = await getViewport(page);
  await tapMap(page, centre);
  await expect(page.getByText('That did not enclose an area')).toBeVisible();
  await capture('lasso-hint');

  const radiusMetres = Math.min(size.width / 4, 130);
  const stroke = Array.from({ length: 46 }, (_, index) => {
    const angle = index / 7.5;
    const radius = radiusMetres * (1 + 0.1 * Math.sin(3 * angle));
    return offsetPosition(centre, radius * Math.cos(angle), 0.85 * radius * Math.sin(angle));
  });
  await dragThrough(page, stroke);
  await capture('lasso-drawing');

  await page.mouse.up();
  await expect(page.getByText('kWh a year')).toBeVisible();
  await waitForMap(page);
  await capture('selection');

  await page.context().setOffline(true);
  await expect(page.getByText('Needs a connection').first()).toBeVisible();
  await capture('selection-offline');
});

test('selection limit', async ({ page, capture, organisation }) => {
  const positions = Array.from({ length: 2025 }, (_, index) =>
    offsetPosition(TEST_CENTRE, 3 * ((index % 45) - 22), 3 * (Math.floor(index / 45) - 22)),
  );
  await importPositions(organisation, positions);
  await signIn(page, organisation.admin);
  await startDrawing(page);
  await page.getByRole('button', { name: 'All in view' }).click();
  await expect(page.getByText('You can select up to 2,000 assets')).toBeVisible();
  await capture('selection-limit');
});

test.describe('without location access', () => {
  test.use({ permissions: [] });

  test('first run and chooser', async ({ page, capture, organisation }) => {
    await signIn(page, organisation.admin);
    await expect(page.getByText('No assets yet – add one or import')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    await waitForMap(page);
    await capture('map-empty-location-denied');

    const signType = await organisation.admin.api.post('/asset-types', {
      body: { name: 'Sign', icon: 'sign' },
    });
    await organisation.addAsset({ reference: '706682', location_description: 'outside 41' });
    await organisation.addAsset({ reference: 'S-2210', type_id: signType.id });
    await tapMarker(page, TEST_CENTRE);
    await expect(page.getByText('2 assets here')).toBeVisible();
    await capture('map-chooser');
  });
});

test('offline map', async ({ page, capture, organisation }) => {
  async function uploadFile(file: string) {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Upload a map' }).click();
    await (await fileChooser).setFiles(file);
  }
  await signIn(page, organisation.admin);
  await page.goto('/settings/offline-map');
  await uploadFile('assets/map/ATTRIBUTION.md');
  await expect(page.getByText('That is not a complete map file')).toBeVisible();
  await waitForMap(page);
  await capture('offline-map-refused');

  await page.route('**/tile-archive', (route) =>
    route.request().method() === 'GET' ? route.abort() : route.continue(),
  );
  await uploadFile('assets/map/default-area.pmtiles');
  await expect(page.getByText('The download was interrupted')).toBeVisible();
  await waitForMap(page);
  await capture('offline-map-interrupted');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Downloaded', { exact: true })).toBeVisible();
  await waitForMap(page);
  await capture('offline-map');
});
