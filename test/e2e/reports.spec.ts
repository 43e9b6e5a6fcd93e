import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { TestOrganisation } from '@/test/server/test-organisation';

import { downloadExport } from './file-actions';
import { expect, openSignedIn, test } from './fixtures';
import { selectOption } from './form-actions';
import { printReport, readPdfPages } from './report-driver';

async function openReport(page: Page, organisation: TestOrganisation, name: RegExp) {
  await openSignedIn(page, organisation.admin, '/reports');
  await page.getByRole('button', { name }).last().click();
}

async function openAssetList(page: Page, organisation: TestOrganisation) {
  await organisation.admin.api.post('/reports/definitions', {
    body: { name: 'Asset list', definition: { subject: 'assets' } },
  });
  await openReport(page, organisation, /^Asset list/);
}

test('a report of faults grouped by type exports a PDF with the count of each type', async ({
  page,
  organisation,
}) => {
  const { api } = organisation.admin;
  const column = await organisation.getColumnType();
  const bollard = await api.post('/asset-types', { body: { name: 'Bollard' } });
  for (const [index, type] of [column, column, column, bollard].entries()) {
    const asset = await organisation.addAsset({ reference: `A${index}`, type_id: type.id });
    await organisation.reportFault(asset.id);
  }
  await openReport(page, organisation, /^New report/);

  await page.getByLabel('Name').fill('Faults per type');
  await page.getByRole('checkbox', { name: 'Faults' }).click();
  await selectOption(page, 'Group by', 'Asset type');
  await page.getByRole('button', { name: 'Save report' }).click();
  const [text] = await readPdfPages(await printReport(page));

  expect(text).toMatch(/Test Council.*Faults per type.*Summary.*Column 3 Bollard 1 Total 4/);
});

test('markup, quotes and formulas in a street stay text on screen, in PDF and in CSV', async ({
  page,
  organisation,
}) => {
  const street = '=1+1 <b>"Mall"</b>';
  await organisation.addAsset({ reference: 'C1', street });

  await openAssetList(page, organisation);

  await expect(page.getByText(street)).toBeVisible();
  expect((await readPdfPages(await printReport(page)))[0]).toContain(street);
  expect(await downloadExport(page, 'Export CSV')).toBe(
    '\ufeffAsset,Asset type,Street,Status\r\nC1,Column,"\'=1+1 <b>""Mall""</b>",OK\r\n',
  );
});

test('a long PDF has every row, under a header on each page', async ({ page, organisation }) => {
  await Promise.all(
    Array.from({ length: 100 }, (_, index) => organisation.addAsset({ reference: `C-${index}` })),
  );
  await openAssetList(page, organisation);

  const pages = await readPdfPages(await printReport(page));

  expect(pages.map((text) => text.match(/Asset Asset type Street Status/g)?.length)).toEqual([1, 1, 1]);
  expect(pages.join(' ').match(/C-\d+/g)).toHaveLength(100);
});

test('a P1 ticket raised at 00:30 before the clocks go forward is due at 03:30 on screen, in PDF and in CSV', async ({
  page,
  organisation,
}) => {
  const { api } = organisation.admin;
  const { id: asset_id } = await organisation.addAsset({ reference: 'C1' });
  const fault_code_id = (await api.get('/lookups')).fault_codes.find(({ code }) => code === 'DOOR')!.id;
  // Only a queued write can be dated, and only in the past.
  const occurred_at = '2026-03-29T00:30:00Z';
  await api.post('/sync', {
    body: {
      items: [
        {
          device_created_id: randomUUID(),
          kind: 'create_fault',
          occurred_at,
          payload: { asset_id, fault_code_id },
        },
        {
          device_created_id: randomUUID(),
          kind: 'create_own_ticket',
          occurred_at,
          payload: { id: randomUUID(), asset_id },
        },
      ],
    },
  });

  await openReport(page, organisation, /^Overdue tickets/);

  await expect(page.getByText('29 Mar 2026, 03:30')).toBeVisible();
  expect((await readPdfPages(await printReport(page)))[0]).toContain('29 Mar 2026, 03:30');
  expect(await downloadExport(page, 'Export CSV')).toContain(',2026-03-29 03:30,');
});
