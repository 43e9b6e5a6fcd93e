import type { Page } from '@playwright/test';

import { signIn } from '@/test/e2e/fixtures';
import { getTextbox, pressButton } from '@/test/e2e/form-actions';
import { chooseCsvFile } from '@/test/e2e/import-actions';
import { waitForMap } from '@/test/e2e/map-driver';

import { expect, openFromMore, test } from './fixtures';

const streets = [
  { name: 'Aleksanterinkatu', lat: 60.16878, lng: 24.9418, latStep: 0.00001, lngStep: 0.00045 },
  { name: 'Pohjoisesplanadi', lat: 60.16772, lng: 24.9442, latStep: 0.00001, lngStep: 0.00035 },
  { name: 'Mikonkatu', lat: 60.1691, lng: 24.94535, latStep: 0.00016, lngStep: -0.000018 },
];
const wattages = [
  '42',
  '70 W',
  '56',
  '10 - 100 Watts',
  '42',
  'Unknown',
  '250/100',
  '29',
  '42',
  '10 - 100 Watts',
];
const LIGHTS_PER_STREET = 20;

const inventoryLines = [
  'Asset Number,Street Name,Description,Latitude,Longitude,Wattage,Install Date,Column Height,Heritage',
  ...streets.flatMap(({ name, lat, lng, latStep, lngStep }, streetIndex) =>
    Array.from({ length: LIGHTS_PER_STREET }, (_, index) =>
      [
        701001 + streetIndex * LIGHTS_PER_STREET + index,
        name,
        `Outside ${index * 2 + 1}`,
        (lat + index * latStep).toFixed(6),
        (lng + index * lngStep).toFixed(6),
        wattages[index % wattages.length],
        `0${(index % 3) + 1}/04/2021`,
        6 + (index % 3) * 2,
        index % 4 === 0 ? 'Yes' : 'No',
      ].join(','),
    ),
  ),
  ',Kaivokatu,Opposite 8,60.170500,24.943600,42,,8,No',
  '701003,Kaivokatu,Opposite 10,60.170400,24.942600,42,,8,No',
];

function scrollToHeading(page: Page, name: RegExp) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('import', async ({ page, organisation, capture }) => {
  const edited = await organisation.addAsset({
    reference: '701001',
    street: 'Aleksanterinkatu',
    lat: 60.16878,
    lng: 24.9418,
  });
  await organisation.admin.api.patch('/assets/{id}', {
    path: { id: edited.id },
    body: { location_description: 'Moved to the corner' },
  });
  await signIn(page, organisation.admin);
  await openFromMore(page, 'Import');
  await chooseCsvFile(page, inventoryLines, 'Lighting inventory 2027.csv');
  await expect(page.getByText('Choose another file')).toBeVisible();
  await capture('import-file');

  await pressButton(page, 'Continue');
  await expect(page.getByText('Match the columns')).toBeVisible();
  await capture('import-columns');

  await pressButton(page, /^Column Height/);
  await page.getByRole('radio', { name: 'Not imported' }).hover();
  await capture('import-column-target');
  await page.getByRole('radio', { name: /^New number field/ }).click();

  await pressButton(page, 'Preview the import');
  await expect(page.getByText('Nothing to import yet')).toBeVisible();
  await capture('import-questions');

  await page.getByRole('radio', { name: 'Day first' }).click();
  await getTextbox(page, '“10 - 100 Watts” means').fill('100');
  await getTextbox(page, '“250/100” means').fill('350');
  await pressButton(page, 'Update the preview');
  await expect(page.getByText('Answered')).toHaveCount(2);
  await scrollToHeading(page, /^Changed since/);
  await waitForMap(page);
  await capture('import-preview');

  await scrollToHeading(page, /^Rows not ready/);
  await capture('import-preview-rows');

  await page.route('**/imports/progress', (route) =>
    route.fulfill({ json: { processed_row_count: 40, row_count: 62 } }),
  );
  await page.route('**/imports/apply', async (route) => {
    await expect(page.getByText('40 of 62 rows')).toBeVisible();
    await capture('import-progress');
    await route.continue();
  });
  await pressButton(page, /^Import 60 assets/);
  await page.getByText('60 assets imported').waitFor();
  await capture('import-result');
});

test('import refusals', async ({ page, organisation, capture }) => {
  await signIn(page, organisation.admin);
  await openFromMore(page, 'Import');
  await expect(page.getByText('No asset types yet')).toBeVisible();
  await capture('import-no-types');

  await organisation.getColumnType();
  await expect(page.getByRole('button', { name: 'Asset type: Column' })).toBeVisible();
  await chooseCsvFile(
    page,
    ['%PDF-1.7'],
    'Lighting inventory with a very long name, final version (2) - checked by the highways team.pdf',
  );
  await pressButton(page, 'Continue');
  await expect(page.getByText(/^This kind of file/)).toBeVisible();
  await capture('import-unsupported-file');

  await chooseCsvFile(page, [
    'Easting,Northing,Pole Material',
    '1005283,1267212,Steel',
    '1010449,1255992,Aluminium',
  ]);
  await pressButton(page, 'Continue');
  await getTextbox(page, 'Prefix for generated references').fill('COL-');
  await pressButton(page, 'Preview the import');
  await expect(page.getByText(/^These positions are not/)).toBeVisible();
  await capture('import-unknown-projection');
});
