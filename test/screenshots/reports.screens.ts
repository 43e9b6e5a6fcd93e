import type { Locator, Page } from '@playwright/test';

import { signIn } from '@/test/e2e/fixtures';
import { selectOption } from '@/test/e2e/form-actions';
import { offsetPosition, selectAround } from '@/test/e2e/map-driver';

import { createDemoApi, expect, openTab, signInToDemo, test } from './fixtures';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last();
}

async function waitForReport(page: Page) {
  await expect(getButton(page, 'Export PDF')).toBeVisible();
  await expect(page.locator('[aria-busy="true"]:not([aria-hidden="true"] *)')).toHaveCount(0);
}

async function openReport(page: Page, name: string, chartTitle: string) {
  await getButton(page, new RegExp(`^${name}`)).click();
  await expect(page.getByRole('heading', { name: chartTitle, level: 2 })).toBeVisible();
  await waitForReport(page);
}

function scrollTo(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('reports: standard', async ({ page, capture }) => {
  await signInToDemo(page, 'supervisor');
  await openTab(page, 'Reports');
  await expect(page.getByText('Public reports by month')).toBeVisible();
  await capture('reports');
  await scrollTo(page.getByText('Inventory by type'));
  await capture('reports-lists');

  for (const [name, chartTitle, fileName] of [
    ['Faults by status', 'Faults by status', 'report-faults'],
    ['Overdue tickets', 'by priority', 'report-overdue'],
    ['Inventory by type', 'by asset type', 'report-inventory'],
    ['Public reports by month', 'by month', 'report-saved-months'],
  ]) {
    await openReport(page, name, chartTitle);
    await capture(fileName);
    await getButton(page, 'Back').click();
  }

  await openReport(page, 'Guarantee claims', 'by status');
  await capture('report-claims');
  await page.getByRole('button', { name: 'Supplier', exact: true }).click();
  await page.getByRole('radio').nth(1).click();
  await expect(page.getByText(/Status is Flagged or Accepted/)).toBeVisible();
  await capture('report-claims-supplier');
  await getButton(page, 'Back').click();

  await openReport(page, 'Energy by type', 'by asset type');
  await scrollTo(page.getByText('These lights are left out'));
  await capture('report-energy-unknown');
  await getButton(page, /^Column/).click();
  await expect(page.getByRole('heading', { name: /^Assets ·/ })).toBeVisible();
  await waitForReport(page);
  await capture('report-group');
});

test('reports: energy of a selection', async ({ page, capture }) => {
  const { organisation } = await (await createDemoApi('supervisor')).get('/lookups');
  await signInToDemo(page, 'supervisor');
  await selectAround(
    page,
    [-60, 60].map((metres) => offsetPosition(organisation.default_centre, metres, metres)),
  );

  await openReport(page, 'Energy report', 'by wattage');
  await capture('report-energy');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await waitForReport(page);
  await capture('report-energy-custom');
});

test('reports: builder', async ({ page, capture }) => {
  await signInToDemo(page, 'supervisor');
  await openTab(page, 'Reports');
  await getButton(page, 'New report').click();
  await expect(page.getByText(/Save the report to see them all/)).toBeVisible();
  await getButton(page, 'Save report').click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await capture('report-builder-validation');

  await page.getByLabel('Name').fill('Columns last tested over four years ago, by street');
  await selectOption(page, 'Asset type', 'Column');
  await getButton(page, 'Add filter').click();
  await selectOption(page, 'Field', 'Last tested');
  await selectOption(page, 'Condition', 'is older than');
  await page.getByLabel('Number of years').fill('4');
  await capture('report-builder-filter');
  await getButton(page, 'Apply filter').click();
  await selectOption(page, 'Group by', 'Street');
  await expect(page.getByText('Assets by street')).toBeVisible();
  await capture('report-builder');

  await getButton(page, /^Columns:/).click();
  await getButton(page, 'Done').click({ trial: true });
  await capture('report-builder-columns');
});

test('reports: without data or a connection', async ({ page, capture }) => {
  await signInToDemo(page, 'empty');
  await openTab(page, 'Reports');
  await expect(page.getByText('No saved reports')).toBeVisible();
  await capture('reports-empty');

  await getButton(page, /^Faults by status/).click();
  await expect(page.getByText('No faults were raised')).toBeVisible();
  await capture('report-empty');
  await getButton(page, 'Back').click();

  await page.route('**/reports/run', () => {});
  await getButton(page, /^Energy by type/).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('report-loading');
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await getButton(page, /^Inventory by type/).click();
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await capture('report-offline');
});

test('reports: hidden field', async ({ page, capture, organisation }) => {
  const { api } = organisation.admin;
  const { id } = await organisation.getColumnType();
  const field = await api.post('/asset-types/{id}/fields', {
    path: { id },
    body: { label: 'Owner', kind: 'text' },
  });
  await api.post('/reports/definitions', {
    body: { name: 'Columns by owner', definition: { subject: 'assets', group_by: 'custom.owner' } },
  });
  await api.patch('/fields/{id}', { path: { id: field.id }, body: { hidden: true } });
  await signIn(page, organisation.admin);
  await openTab(page, 'Reports');

  await getButton(page, /Needs updating/).click();
  await expect(page.getByText('This report needs updating')).toBeVisible();
  await capture('report-hidden-field');
});
