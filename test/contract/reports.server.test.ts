import { buildRefusal, describeBackends } from './backends';

const lantern = { components: [{ kind: 'Lantern', wattage_w: 70 }] };

describeBackends((createOrganisation) => {
  test('the energy of a selection leaves out the light of unknown wattage', async () => {
    const { api, addAsset } = await createOrganisation();
    const assets = [await addAsset('A1', lantern), await addAsset('A2', lantern), await addAsset('A3')];
    await addAsset('Unselected', lantern);

    const result = await api.post('/reports/run', {
      body: { predefined_key: 'energy_by_type', asset_ids: assets.map((asset) => asset.id) },
    });

    expect(result.totals).toEqual({ total_kwh: 574, count: 3, unknown_count: 1 });
  });

  test("a group's key lists its records", async () => {
    const { api, addAsset } = await createOrganisation();
    const { id } = await addAsset('A1', { street: 'Parkway' });
    await addAsset('A2');
    await addAsset('A3');
    const definition = { subject: 'assets' as const, group_by: 'street', columns: ['reference', 'status'] };

    const groups = await api.post('/reports/run', { body: { definition } });
    const records = await api.post('/reports/run', {
      body: { definition, group_key: groups.rows[1].group_key },
    });

    expect(records.rows).toEqual([{ record_id: id, values: { reference: 'A1', status: 'OK' } }]);
  });

  test('an export has the chosen columns', async () => {
    const { api, addAsset } = await createOrganisation();
    await addAsset('A1');

    const content = await api.post('/reports/export', {
      body: { definition: { subject: 'assets', columns: ['type', 'reference'] } },
    });

    expect(Buffer.from(content).toString()).toBe('\ufeffAsset type,Asset\r\nColumn,A1\r\n');
  });

  test('the overview counts a light with two faults once', async () => {
    const { api, addAsset, reportFault } = await createOrganisation();
    const { id } = await addAsset('A1');
    await addAsset('A2');
    await reportFault(id);
    await reportFault(id, 'DOOR');

    expect(await api.get('/reports/overview')).toMatchObject({
      light_count: 2,
      working_light_count: 1,
      open_fault_count: 2,
    });
  });

  test('a saved report names its hidden field', async () => {
    const { api, columnType } = await createOrganisation();
    const field = await api.post('/asset-types/{id}/fields', {
      path: { id: columnType.id },
      body: { label: 'Owner', kind: 'text' },
    });
    await api.post('/reports/definitions', {
      body: { name: 'Owners', definition: { subject: 'assets', group_by: 'custom.owner' } },
    });

    await api.patch('/fields/{id}', { path: { id: field.id }, body: { hidden: true } });

    const { items } = await api.get('/reports/definitions');
    expect(items[0].unavailable_fields).toEqual([{ key: 'custom.owner', label: 'Owner' }]);
  });

  test('a second report with the same name is refused', async () => {
    const { api } = await createOrganisation();
    const body = { name: 'Audit', definition: { subject: 'faults' as const } };
    await api.post('/reports/definitions', { body });

    await expect(api.post('/reports/definitions', { body })).rejects.toMatchObject(
      buildRefusal(409, 'report_name_taken'),
    );
  });
});
