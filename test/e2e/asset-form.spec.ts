import type { Page } from '@playwright/test';

import { TEST_CENTRE, type TestOrganisation } from '@/test/server/test-organisation';

import { expect, openFromMore, openSignedIn, signIn, test } from './fixtures';
import { getTextbox, pressButton, selectOption } from './form-actions';
import { expectMarkerStatus, offsetPosition, tapMap } from './map-driver';

async function findAsset({ admin: { api } }: TestOrganisation, reference: string) {
  const [summary] = (await api.get('/assets', { query: { search: reference } })).items;
  return summary && api.get('/assets/{id}', { path: { id: summary.id } });
}

async function takeGpsFix(page: Page, expectedAccuracyMetres = 4) {
  await pressButton(page, 'Use GPS');
  await expect(page.getByText(`From GPS, accurate to ${expectedAccuracyMetres} m`)).toBeVisible();
}

test('an admin of an empty organisation adds a type and an asset at the GPS position', async ({
  page,
  organisation,
}) => {
  await signIn(page, organisation.admin);
  await expect(page.getByText('No assets yet – add one or import')).toBeVisible();

  await pressButton(page, 'Add an asset');
  await pressButton(page, 'Add type');
  await getTextbox(page, 'Name').fill('Column');
  await pressButton(page, 'Save type');
  await takeGpsFix(page);
  await getTextbox(page, 'Reference').fill('C-001');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'C-001' })).toBeVisible();
  await expect(page.getByText('No faults or work yet.')).toBeVisible();
  await expectMarkerStatus(page, TEST_CENTRE, 'ok');
  await expect.poll(() => findAsset(organisation, 'C-001')).toMatchObject({ ...TEST_CENTRE, history: [] });
});

test('a Tree type holds a value of each of the five field kinds', async ({ page, organisation }) => {
  await openSignedIn(page, organisation.admin, '/more');
  await openFromMore(page, 'Settings');
  await pressButton(page, /^Asset types/);
  await pressButton(page, 'Add type');
  await getTextbox(page, 'Name').fill('Tree');
  await selectOption(page, 'Map icon', 'Tree');
  await page.getByRole('switch', { name: 'Lighting' }).click();
  await pressButton(page, 'Save type');
  await pressButton(page, /^Tree/);
  for (const [label, kind] of Object.entries({
    Species: 'Text',
    Girth: 'Number',
    Planted: 'Date',
    Condition: 'Choice',
    Protected: 'Yes or no',
  })) {
    await pressButton(page, 'Add field');
    await getTextbox(page, 'Name').fill(label);
    await selectOption(page, 'Kind', kind);
    if (kind === 'Choice') {
      await getTextbox(page, 'Options').fill('Good\nPoor');
    }
    await pressButton(page, 'Save field');
    await expect(page.getByText('New field')).toBeHidden();
  }

  await page.goto('/asset/new');
  await takeGpsFix(page);
  await getTextbox(page, 'Reference').fill('T-1');
  await getTextbox(page, 'Species').fill('London plane');
  await getTextbox(page, 'Girth').fill('2.4');
  await pressButton(page, /^Planted:/);
  await page.getByLabel('Date', { exact: true }).fill('1998-03-01');
  await pressButton(page, 'Done');
  await selectOption(page, 'Condition', 'Good');
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await findAsset(organisation, 'T-1'))?.custom)
    .toEqual({
      species: 'London plane',
      girth: 2.4,
      planted: '1998-03-01',
      condition: 'Good',
      protected: false,
    });
  await expect(page.getByRole('heading', { name: 'T-1' })).toBeVisible();
  await expect(page.getByText('1 Mar 1998')).toBeAttached();
});

test('two assets added 30 m apart each take a new GPS fix and show its accuracy', async ({
  page,
  context,
  organisation,
}) => {
  const secondPosition = offsetPosition(TEST_CENTRE, 0, 30);
  await organisation.addAsset({ reference: 'C-016', ...offsetPosition(TEST_CENTRE, 0, -30) });
  await signIn(page, await organisation.addUser('operative'));
  await pressButton(page, 'Add asset');
  await takeGpsFix(page);
  await pressButton(page, 'Save and add another');
  await expect(page.getByText('Not placed yet')).toBeVisible();

  await context.setGeolocation({ latitude: secondPosition.lat, longitude: secondPosition.lng, accuracy: 7 });
  await takeGpsFix(page, 7);
  await pressButton(page, 'Save');

  await expect.poll(() => findAsset(organisation, 'C-018')).toMatchObject(secondPosition);
  expect(await findAsset(organisation, 'C-017')).toMatchObject(TEST_CENTRE);
});

test('rotation keeps the placed position and the form', async ({ page, viewport, organisation }, {
  project,
}) => {
  await organisation.addAsset({ reference: 'C-016', ...offsetPosition(TEST_CENTRE, 0, -30) });
  await signIn(page, organisation.admin);
  await pressButton(page, 'Add asset');
  await getTextbox(page, 'Reference').fill('C-1');
  if (project.name === 'phone') {
    await pressButton(page, 'Pick on map');
    await tapMap(page, offsetPosition(TEST_CENTRE, 20, 10));
    await pressButton(page, 'Use this position');
  } else {
    await tapMap(page, offsetPosition(TEST_CENTRE, 20, 10));
  }
  const coordinates = page.getByText(/^60\.171\d\d, 24\.944\d\d$/);
  const placedCoordinates = await coordinates.innerText();

  await page.setViewportSize({ width: viewport!.height, height: viewport!.width });

  await expect(page.getByRole('button', { name: 'Pick on map' })).toBeHidden();
  await expect(coordinates).toHaveText(placedCoordinates);
  await expect(getTextbox(page, 'Reference')).toHaveValue('C-1');
});
