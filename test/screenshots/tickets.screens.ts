import type { Page } from '@playwright/test';

import { getApiBaseUrl, signIn } from '@/test/e2e/fixtures';
import { getTextbox, pressButton } from '@/test/e2e/form-actions';
import { offsetPosition, waitForMap } from '@/test/e2e/map-driver';
import { addFaultyColumn, choosePhoto, openTicketCard } from '@/test/e2e/ticket-actions';
import { TEST_CENTRE } from '@/test/server/test-organisation';

import { expect, openTab, signInToDemo, test, waitForTabletMap } from './fixtures';

function selectChip(page: Page, name: string | RegExp) {
  return page.getByRole('checkbox', { name }).click();
}

/** On a tablet the list stays beside the ticket, so there is nothing to go back from. */
async function returnToList(page: Page) {
  if (!(await page.getByRole('heading', { name: 'Tickets', exact: true }).isVisible())) {
    await pressButton(page, 'Back');
  }
}

test('ticket list and detail', async ({ page, capture }) => {
  await signInToDemo(page, 'supervisor');
  await openTab(page, 'Tickets');
  await expect(page.getByText(/^Overdue · /)).toBeVisible();
  await waitForTabletMap(page);
  await capture('tickets');

  await openTicketCard(page, /^Lamp out P2/);
  await waitForMap(page);
  await capture('ticket-overdue');
  for (const [button, name] of [
    ['Reassign', 'ticket-assign'],
    ['Edit ticket', 'ticket-edit'],
    ['Cancel ticket', 'ticket-cancel'],
  ]) {
    await pressButton(page, button);
    await page.getByRole('dialog').waitFor();
    await capture(name);
    await pressButton(page, 'Close');
  }

  await returnToList(page);
  await selectChip(page, /^To review/);
  await openTicketCard(page, /To review/);
  await waitForMap(page);
  await capture('ticket-review');

  await returnToList(page);
  await selectChip(page, /^In progress/);
  await openTicketCard(page, /^Lamp out · 6 columns/);
  await page.getByRole('heading', { name: 'Work done' }).waitFor();
  await waitForMap(page);
  await capture('ticket-grouped');
  await page.getByRole('button', { name: 'View photo 1' }).last().click();
  await expect(page.getByRole('dialog').locator('img').last()).toHaveJSProperty('complete', true);
  await capture('photo-viewer');
  await pressButton(page, 'Close');
  await capture('ticket-work');

  await returnToList(page);
  await pressButton(page, 'Search tickets');
  await getTextbox(page, 'Number, reference or street').fill('nowhere');
  await expect(page.getByText('No matching tickets')).toBeVisible();
  await capture('tickets-no-results');
});

test("an operative's tickets", async ({ page, capture }) => {
  await signInToDemo(page, 'operative');
  await openTab(page, 'Tickets');
  await expect(page.getByText(/^Overdue · /)).toBeVisible();
  await waitForTabletMap(page);
  await capture('tickets-operative');
});

test('a ticket list that fails to load', async ({ page, capture }) => {
  await signInToDemo(page, 'supervisor');
  await page.route(
    (url) => url.href.split('?')[0] === `${getApiBaseUrl()}/tickets`,
    async (route) =>
      route.fulfill({
        response: await route.fetch(),
        status: 500,
        json: { code: 'internal_error', message: 'internal error' },
      }),
  );
  await openTab(page, 'Tickets');
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await capture('tickets-error');
});

test('raising and completing a ticket', async ({ page, capture, organisation }) => {
  const { id } = await organisation.getColumnType();
  await organisation.admin.api.post('/asset-types/{id}/fields', {
    path: { id },
    body: { label: 'Last tested', kind: 'date' },
  });
  const assets = [
    await addFaultyColumn(organisation),
    await addFaultyColumn(organisation, { reference: '7002', ...offsetPosition(TEST_CENTRE, 30, 0) }),
    await organisation.addAsset({ reference: '7003', ...offsetPosition(TEST_CENTRE, 60, 0) }),
  ];
  await signIn(page, organisation.admin);
  await openTab(page, 'Tickets');
  await expect(page.getByText('No open tickets')).toBeVisible();
  await capture('tickets-empty');

  await page.goto(`/ticket/new?assetIds=${assets.map((asset) => asset.id)}`);
  await page.getByRole('radio', { name: 'One grouped ticket' }).click();
  await expect(page.getByRole('button', { name: 'Raise 1 ticket' })).toBeEnabled();
  await waitForTabletMap(page);
  await capture('raise-tickets');
  await pressButton(page, 'Raise 1 ticket');

  await openTab(page, 'Tickets');
  await openTicketCard(page, /^Lamp out · 2 columns/);
  await expect(page.getByText('Ticket T-1 raised')).toBeHidden();
  await pressButton(page, 'Complete work');
  await pressButton(page, 'Submit work for 2 assets');
  await expect(page.getByText('Say what work was done.')).toBeVisible();
  await capture('complete-work-validation');

  await selectChip(page, 'Lantern replaced');
  await page.getByRole('switch', { name: 'Same for all' }).click();
  await capture('complete-work');
  await choosePhoto(page);
  await capture('complete-work-components');
  await pressButton(page, 'Supply voltage');
  await getTextbox(page, 'Value').fill('231');
  await pressButton(page, /^Update asset details/);
  await page.getByRole('button', { name: /^Last tested/ }).scrollIntoViewIfNeeded();
  await capture('complete-work-readings');

  await page.context().setOffline(true);
  await pressButton(page, 'Submit work for 2 assets');
  await page.getByRole('heading', { name: 'Work done' }).waitFor();
  await capture('ticket-queued');
});
