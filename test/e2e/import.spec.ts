import { downloadExport } from './file-actions';
import { expect, openFromMore, openSignedIn, signIn, test } from './fixtures';
import { getTextbox, pressButton } from './form-actions';
import { previewCsvFile } from './import-actions';
import { tapMarker } from './map-driver';

const HEADER = 'Asset ID;Road;Latitude;Longitude;Wattage';

test('a new organisation gets from its spreadsheet to its lights on the map', async ({
  page,
  organisation,
}) => {
  await signIn(page, organisation.admin);
  await openFromMore(page, 'Import');
  await pressButton(page, 'Add a type');
  await getTextbox(page, 'Name').fill('Column');
  await pressButton(page, 'Save type');

  await previewCsvFile(page, [
    'Lighting inventory',
    HEADER,
    '017;Mikonkatu;60,1712;24,9452;10 - 100 Watts',
    '018;Kaivokatu;60,1705;24,9436;70W',
  ]);
  await getTextbox(page, '“10 - 100 Watts” means').fill('100');
  await pressButton(page, 'Update the preview');
  await pressButton(page, 'Import 2 assets');
  await pressButton(page, 'Show on map');
  await tapMarker(page, { lat: 60.1712, lng: 24.9452 });

  await expect(page.getByRole('heading', { name: /017/ })).toBeVisible();
  await expect(page.getByText(/\b100 W\b/).first()).toBeVisible();
});

test('the failed rows of an import are exported with their reasons', async ({ page, organisation }) => {
  await organisation.getColumnType();
  await openSignedIn(page, await organisation.addUser('supervisor'), '/import');
  await previewCsvFile(page, [HEADER, '017;Mikonkatu;60,1712;24,9452;70', '018;Töölönkatu;0;0;70']);
  await pressButton(page, 'Import 1 asset, skip 1 row');
  await expect(page.getByText('1 asset imported')).toBeVisible();

  const csv = await downloadExport(page, 'Export failed rows');

  expect(csv).toBe(
    '\ufeffOriginal row;Import problem;Asset ID;Road;Latitude;Longitude;Wattage\r\n' +
      '3;The position is 0, 0.;018;Töölönkatu;0;0;70\r\n',
  );
});
