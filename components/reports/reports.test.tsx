import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addAssetType } from '@/dev/in-memory-api/state';
import { enterText, pressLabel, selectOption } from '@/test/formActions';
import { createTestDevice, pressText, renderApp, type TestDevice } from '@/test/renderApp';
import { resetWindowWidth, setWindowWidth } from '@/test/windowSize';
import type { ReportDefinition } from '@/types/api';

async function exportPdf(device: TestDevice, buttonLabel = 'Export PDF') {
  const sharePdf = jest.mocked(device.dependencies.fileSharing.sharePdf);
  await pressText(buttonLabel);
  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  const [fileName, html] = sharePdf.mock.calls[0];
  return { fileName, html };
}

async function createEnergyDevice() {
  const device = createTestDevice();
  await device.addAsset({ reference: 'C1', components: [{ kind: 'Lantern', wattage_w: 70 }] });
  await device.addAsset({ reference: 'C2', components: [{ kind: 'Lantern', wattage_w: 70 }] });
  await device.addAsset({ reference: 'C3' });
  return device;
}

async function createInventoryDevice(assetCount: number) {
  const device = createTestDevice();
  const asset = await device.addAsset({ reference: 'C1' });
  for (let number = 2; number <= assetCount; number++) {
    device.state.assets.set(`id-${number}`, {
      ...asset,
      id: `id-${number}`,
      reference: `C${number}`,
      lat: 0,
    });
  }
  return device;
}

async function openSavedReport(device: TestDevice, definition: ReportDefinition) {
  const { id } = await device
    .getApi('admin')
    .post('/reports/definitions', { body: { name: 'Audit', definition } });
  await renderApp({ device, path: `/report/${id}` });
}

describe('Reports tab', () => {
  test('an empty organisation lists the five predefined reports with no data', async () => {
    await renderApp({ path: '/reports' });

    expect(await screen.findAllByText('No data')).toHaveLength(5);
  });

  test('a fault from another device lowers the share of lights working', async () => {
    const device = await createInventoryDevice(4);
    await renderApp({ device, path: '/reports' });
    await screen.findByText('100%');

    const [assetId] = device.state.assets.keys();
    await act(() => device.reportFault(assetId));

    expect(await screen.findByText('75%')).toBeVisible();
  });

  test('an operative is not permitted', async () => {
    await renderApp({ role: 'operative', path: '/report/inventory_by_type' });

    expect(await screen.findByText('Not permitted')).toBeVisible();
  });

  test('a report needs a connection', async () => {
    const device = await renderApp({ path: '/reports' });
    await screen.findByText('Energy by type');
    await device.setOnline(false);

    await pressText('Energy by type');

    expect(await screen.findByText('This needs a connection')).toBeVisible();
  });
});

describe('energy report', () => {
  test('shows the total and lists the light of unknown wattage', async () => {
    await renderApp({ device: await createEnergyDevice(), path: '/report/energy_by_type' });

    expect(await screen.findByText('C3')).toBeVisible();
    expect(screen.getAllByText('574 kWh')[0]).toBeVisible();
  });

  test('a custom period includes both ends', async () => {
    await renderApp({ device: await createEnergyDevice(), path: '/report/energy_by_type' });

    await pressText('Custom');
    await pressLabel(/^From:/);
    await enterText('Date', '2026-01-01');
    await pressLabel(/^To:/);
    await enterText('Date', '2026-03-14');

    expect(await screen.findByText(/× 73 days ÷ 365/)).toBeVisible();
    expect(screen.getAllByText('114.8 kWh')[0]).toBeVisible();
  });

  test('the PDF has the cost, its basis and the unknown lights', async () => {
    const device = await createEnergyDevice();
    device.state.organisation.energy_price_per_kwh = '0.245';
    await renderApp({ device, path: '/report/energy_by_type' });

    const { html } = await exportPdf(device);

    expect(html).toMatch(/£140\.63.*4,100 burning hours.*£0\.245 per kWh.*left out of the total.*C3/s);
  });

  test('without a selection it says how to make one', async () => {
    await renderApp({ path: '/report/energy' });

    expect(await screen.findByText('Nothing is selected')).toBeVisible();
  });
});

describe('report view', () => {
  test('a group opens its records', async () => {
    await renderApp({ device: await createEnergyDevice(), path: '/report/energy_by_type' });

    await pressText('Column · 70 W');

    expect(await screen.findByText('C2')).toBeVisible();
    expect(screen.queryByText('C3')).toBeNull();
  });

  test('the next page continues the rows', async () => {
    await openSavedReport(await createInventoryDevice(52), { subject: 'assets' });

    await pressLabel('Next page');

    expect(await screen.findByText('C51')).toBeVisible();
    expect(screen.getByText('51–52 of 52')).toBeVisible();
  });

  test('Show on map highlights the assets of the report', async () => {
    await renderApp({ device: await createEnergyDevice(), path: '/report/inventory_by_type' });

    await pressLabel('Show on map');

    expect(await screen.findByText('3 assets highlighted')).toBeVisible();
  });

  test('a PDF above the row limit offers CSV and says what it lacks', async () => {
    const device = await createInventoryDevice(2001);
    await openSavedReport(device, { subject: 'assets' });

    await pressText('Export PDF');
    expect(screen.getByText('CSV of all rows')).toBeVisible();
    const { html } = await exportPdf(device, 'PDF of first 2,000');

    expect(html).toContain('the first 2,000 of 2,001 rows');
  });

  test('the guarantee report of one supplier exports as a claim to that supplier', async () => {
    const device = createTestDevice();
    const guarantee = { installed_on: '2026-01-01', guarantee_months: 600 };
    const components = ['Urbis', 'Lucy'].map((supplier) => ({ kind: 'Lantern', supplier, ...guarantee }));
    const { id } = await device.addAsset({ reference: 'C1', components });
    await device.reportFault(id);
    await renderApp({ device, path: '/report/guarantee_claims' });
    await screen.findByText('Lucy');

    fireEvent.press(screen.getAllByText('Supplier')[0]);
    fireEvent.press(await screen.findByRole('radio', { name: 'Urbis' }));
    const { fileName, html } = await exportPdf(device);

    expect(fileName).toBe('Guarantee claim to Urbis.pdf');
    expect(html).not.toContain('Lucy');
  });

  test('a due time after the clock change is in summer time on screen and in the PDF', async () => {
    const device = createTestDevice();
    const { id } = await device.addAsset({ reference: 'C1' });
    await device.getApi('admin').post('/tickets', { body: { asset_ids: [id], grouping: 'per_asset' } });
    device.state.tickets.forEach((ticket) => (ticket.due_at = '2027-03-28T02:30:00Z'));
    await openSavedReport(device, { subject: 'tickets' });

    expect(await screen.findByText('28 Mar 2027, 03:30')).toBeVisible();
    expect((await exportPdf(device)).html).toContain('28 Mar 2027, 03:30');
  });
});

describe('report builder', () => {
  async function createTestedColumnsDevice() {
    const device = createTestDevice();
    const { id } = addAssetType(device.state, { name: 'Column' });
    await device
      .getApi('admin')
      .post('/asset-types/{id}/fields', { path: { id }, body: { label: 'Last tested', kind: 'date' } });
    await device.addAsset({ reference: 'C1', street: 'Parkway', custom: { last_tested: '2001-01-01' } });
    await device.addAsset({ reference: 'C2', street: 'Oval Road', custom: { last_tested: '2999-01-01' } });
    return device;
  }

  test('builds columns last tested over six years ago, by street', async () => {
    await renderApp({ device: await createTestedColumnsDevice(), path: '/report/new' });

    await enterText('Name', 'Tests overdue');
    await selectOption('Asset type', 'Column');
    await pressText('Add filter');
    await selectOption('Field', 'Last tested');
    await selectOption('Condition', 'is older than');
    await enterText('Number of years', '6');
    await pressText('Apply filter');
    await selectOption('Group by', 'Street');
    await pressText('Save report');

    expect(await screen.findByText('Asset type is Column · Last tested is older than 6 years')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Parkway' })).toBeVisible();
    expect(screen.queryByText('Oval Road')).toBeNull();
  });

  test('a report needs a name', async () => {
    await renderApp({ path: '/report/new' });

    await pressText('Save report');

    expect(await screen.findByText('Enter a name.')).toBeVisible();
  });

  test('a name that is taken is explained', async () => {
    await openSavedReport(createTestDevice(), { subject: 'faults' });
    await pressText('Duplicate');

    await enterText('Name', 'audit');
    await pressText('Save report');

    expect(await screen.findByText('Another report already has this name.')).toBeVisible();
  });

  test('Duplicate saves a copy beside the original', async () => {
    const device = createTestDevice();
    await openSavedReport(device, { subject: 'faults' });

    await pressText('Duplicate');
    await pressText('Save report');

    await screen.findByText('Report saved');
    expect(device.state.savedReports).toMatchObject([
      { name: 'Audit' },
      { name: 'Audit (copy)', definition: { subject: 'faults' } },
    ]);
  });

  test('Delete removes the report after a confirmation', async () => {
    const device = createTestDevice();
    await openSavedReport(device, { subject: 'faults' });

    await pressText('Delete');
    await pressText('Delete report');

    await screen.findByText('Report deleted');
    expect(device.state.savedReports).toEqual([]);
  });

  test('a report with a hidden field names it and runs again once it is saved without it', async () => {
    const device = await createTestedColumnsDevice();
    device.state.asset_types[0].fields[0].hidden = true;
    await openSavedReport(device, { subject: 'assets', columns: ['reference', 'custom.last_tested'] });
    expect(await screen.findByText(/“Last tested” has been hidden/)).toBeVisible();

    await pressText('Edit report');
    await pressText('Save report');

    expect(await screen.findByText('Export PDF')).toBeVisible();
  });
});

describe('a table on a tablet', () => {
  afterEach(resetWindowWidth);

  test.each([
    [300, 1],
    [1100, 0],
  ])('that is %d pt wide has %d hints about more columns', async (width, expectedCount) => {
    await renderApp({ device: await createInventoryDevice(1), path: '/report/inventory_by_type' });
    await setWindowWidth(1194);

    fireEvent(await screen.findByLabelText('Sort by Assets'), 'layout', {
      nativeEvent: { layout: { width } },
    });

    expect(screen.queryAllByText('Swipe for more columns')).toHaveLength(expectedCount);
  });
});
