import { buildRefusal, describeBackends } from './backends';

const streetUpdate = { filter: { street: 'high street' }, field_key: 'street', new_value: 'Low Road' };
const wattageUpdate = { filter: {}, field_key: 'lantern_wattage_w', new_value: 40 };

async function applyUpdate(api, body) {
  const { preview_token } = await api.post('/bulk/preview', { body });
  return api.post('/bulk/apply', { body: { ...body, preview_token } });
}

describeBackends((createOrganisation) => {
  test('a preview counts current values and names the assets that lack the field', async () => {
    const { api, addAsset } = await createOrganisation();
    for (const [reference, wattage_w] of Object.entries({ A1: 70, A2: 70, A3: 40 })) {
      await addAsset(reference, { components: [{ kind: 'Lantern', wattage_w }] });
    }
    await addAsset('A4');

    expect(await api.post('/bulk/preview', { body: wattageUpdate })).toMatchObject({
      asset_count: 3,
      unchanged_count: 1,
      before_values: [
        { value: 70, asset_count: 2 },
        { value: 40, asset_count: 1 },
      ],
      skipped_references: ['A4'],
    });
  });

  test('a batch is recorded in the history of its assets', async () => {
    const { api, addAsset, getAsset } = await createOrganisation();
    const { id } = await addAsset('A1');

    await applyUpdate(api, streetUpdate);

    expect((await getAsset(id)).history).toMatchObject([
      { change: { field_key: 'street', before: 'High Street', after: 'Low Road', source: 'bulk_update' } },
    ]);
  });

  test('a preview is outdated by a fault on one of its assets', async () => {
    const { api, addAsset, reportFault } = await createOrganisation();
    const { id } = await addAsset('A1');
    const { preview_token } = await api.post('/bulk/preview', { body: streetUpdate });
    await reportFault(id);

    await expect(api.post('/bulk/apply', { body: { ...streetUpdate, preview_token } })).rejects.toMatchObject(
      buildRefusal(409, 'preview_outdated'),
    );
  });

  test('undo restores an absent wattage as absent', async () => {
    const { api, addAsset, getAsset } = await createOrganisation();
    const asset = await addAsset('A1', { components: [{ kind: 'Lantern' }] });
    const { id } = await applyUpdate(api, wattageUpdate);

    await api.post('/bulk/{id}/undo', { path: { id } });

    expect((await getAsset(asset.id)).components[0]).not.toHaveProperty('wattage_w');
  });

  test('undo after a change is refused and names the asset', async () => {
    const { api, addAsset, reportFault } = await createOrganisation();
    const asset = await addAsset('A1');
    const { id } = await applyUpdate(api, streetUpdate);
    await reportFault(asset.id);

    await expect(api.post('/bulk/{id}/undo', { path: { id } })).rejects.toMatchObject(
      buildRefusal(409, 'assets_changed', { references: ['A1'], count: 1 }),
    );
  });
});
