import { buildRefusal, describeBackends } from './backends';

const listReferences = ({ items }) => items.map((asset) => asset.reference);

describeBackends((createOrganisation) => {
  test("a guarantee ends on the month's last day when its own day does not exist", async () => {
    const { addAsset } = await createOrganisation();

    const asset = await addAsset('A1', {
      components: [{ kind: 'Lantern', installed_on: '2026-08-31', guarantee_months: 6 }],
    });

    expect(asset).toMatchObject({
      status: 'ok',
      version: 1,
      history: [],
      components: [{ guarantee_ends_on: '2027-02-28' }],
    });
  });

  test('a reference is unique ignoring case and outer spaces', async () => {
    const { addAsset } = await createOrganisation();
    await addAsset('A1');

    await expect(addAsset(' a1 ')).rejects.toMatchObject(buildRefusal(409, 'reference_taken'));
  });

  test('a bounding box lists the assets inside it', async () => {
    const { api, addAsset } = await createOrganisation();
    await addAsset('Inside', { lat: 60.1, lng: 24.9 });
    await addAsset('Outside', { lat: 60.3, lng: 24.9 });

    expect(listReferences(await api.get('/assets', { query: { bbox: '24.8,60,25,60.2' } }))).toEqual([
      'Inside',
    ]);
  });

  test('a polygon selects the assets inside it', async () => {
    const { api, addAsset } = await createOrganisation();
    await addAsset('Inside', { lat: 60.02, lng: 24.02 });
    await addAsset('Outside', { lat: 60.09, lng: 24.09 });
    const polygon = [
      { lat: 60, lng: 24 },
      { lat: 60.1, lng: 24 },
      { lat: 60, lng: 24.1 },
    ];

    expect(listReferences(await api.post('/assets/select', { body: { polygon } }))).toEqual(['Inside']);
  });

  test('cells count assets by status', async () => {
    const { api, addAsset, reportFault } = await createOrganisation();
    await addAsset('A1');
    await reportFault((await addAsset('A2')).id);

    const { items } = await api.get('/assets/cells', { query: { bbox: '24,60,25,61', zoom: 10 } });

    expect(items).toMatchObject([{ x: 582, y: 296, ok_count: 1, faulty_count: 1, in_work_count: 0 }]);
  });

  test('search ignores case, accents and word order', async () => {
    const { api, addAsset } = await createOrganisation();
    await addAsset('706682', { street: 'Eteläranta' });
    await addAsset('706683');

    expect(listReferences(await api.get('/assets', { query: { search: 'ETELA 7066' } }))).toEqual(['706682']);
  });

  test('a cursor continues the list', async () => {
    const { api, addAsset } = await createOrganisation();
    await addAsset('B');
    await addAsset('A');
    const { next_cursor: cursor } = await api.get('/assets', { query: { limit: 1 } });

    expect(listReferences(await api.get('/assets', { query: { limit: 1, cursor } }))).toEqual(['B']);
  });

  test('an edit keeps the overwritten value in history', async () => {
    const { api, addAsset } = await createOrganisation();
    const { id } = await addAsset('A1');

    const { history } = await api.patch('/assets/{id}', { path: { id }, body: { street: 'Low Road' } });

    expect(history).toMatchObject([
      { change: { field_key: 'street', before: 'High Street', after: 'Low Road', source: 'edit' } },
    ]);
  });

  test('a replaced component is described in history', async () => {
    const { api, addAsset } = await createOrganisation();
    const { id, components } = await addAsset('A1', { components: [{ kind: 'Lantern', wattage_w: 70 }] });
    const body = {
      component_changes: [
        { removed_component_id: components[0].id, new_component: { kind: 'Lantern', guarantee_months: 24 } },
      ],
    };

    const { history } = await api.patch('/assets/{id}', { path: { id }, body });

    expect(history).toMatchObject([
      { change: { before: 'Lantern, 70 W', after: 'Lantern, 24-month guarantee' } },
    ]);
  });

  test('deleting an asset cancels its open faults', async () => {
    const { api, addAsset, getAsset, reportFault } = await createOrganisation();
    const { id } = await addAsset('A1');
    await reportFault(id);

    await api.delete('/assets/{id}', { path: { id } });

    expect(await getAsset(id)).toMatchObject({ status: 'removed', unresolved_faults: [] });
  });

  test('deleting an asset with an open ticket is refused', async () => {
    const { api, addAsset, raiseTicket } = await createOrganisation();
    const { id } = await addAsset('A1');
    await raiseTicket([id]);

    await expect(api.delete('/assets/{id}', { path: { id } })).rejects.toMatchObject(
      buildRefusal(409, 'open_tickets', { ticket_numbers: [1] }),
    );
  });

  test('an exported cell cannot run as a formula', async () => {
    const { api, addAsset } = await createOrganisation();
    const { id } = await addAsset('=1+1', {
      street: 'High Street, East',
      components: [{ kind: 'Lantern', wattage_w: 70 }],
    });

    const csv = new TextDecoder().decode(await api.post('/assets/export', { body: { asset_ids: [id] } }));

    expect(csv.split('\r\n')[1]).toBe(`'=1+1,Column,OK,"High Street, East",,60.171,24.9443,,70,,,,0`);
  });
});
