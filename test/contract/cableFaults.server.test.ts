import { buildRefusal, type ContractOrganisation, describeBackends } from './backends';

async function addCableFault({ api, addAsset }: ContractOrganisation) {
  const asset_ids = [(await addAsset('A1')).id, (await addAsset('A2')).id, (await addAsset('A3')).id];
  return api.post('/cable-faults', { body: { asset_ids } });
}

const listStatuses = ({ assets }) => assets.map((asset) => asset.status);

describeBackends((createOrganisation) => {
  test('a cable fault makes its assets faulty', async () => {
    const cableFault = await addCableFault(await createOrganisation());

    expect(listStatuses(cableFault)).toEqual(['faulty', 'faulty', 'faulty']);
  });

  test('a cable fault counts as one fault', async () => {
    const organisation = await createOrganisation();
    await addCableFault(organisation);

    expect(await organisation.api.get('/faults/counts')).toMatchObject({
      open_count: 1,
      cable_fault_count: 1,
    });
  });

  test('a feeder pillar adds the assets on its circuit', async () => {
    const { api, addAsset } = await createOrganisation();
    const pillarType = await api.post('/asset-types', { body: { name: 'Pillar', is_feeder_pillar: true } });
    const pillar = await addAsset('P1', { type_id: pillarType.id });
    await addAsset('A1', { circuit_id: pillar.id });
    await addAsset('A2');

    const { assets } = await api.post('/cable-faults', { body: { asset_ids: [pillar.id] } });

    expect(assets.map((asset) => asset.reference)).toEqual(['A1', 'P1']);
  });

  test('an asset that is taken off is no longer faulty', async () => {
    const organisation = await createOrganisation();
    const { id, asset_ids } = await addCableFault(organisation);

    await organisation.api.patch('/cable-faults/{id}', {
      path: { id },
      body: { asset_ids: asset_ids.slice(1) },
    });

    expect((await organisation.getAsset(asset_ids[0])).status).toBe('ok');
  });

  test('closing is refused while a linked ticket is open', async () => {
    const organisation = await createOrganisation();
    const { id, asset_ids } = await addCableFault(organisation);
    await organisation.raiseTicket(asset_ids, { cable_fault_id: id });

    await expect(
      organisation.api.patch('/cable-faults/{id}', { path: { id }, body: { status: 'closed' } }),
    ).rejects.toMatchObject(buildRefusal(409, 'open_tickets', { ticket_numbers: [1] }));
  });

  test('closing fixes its own faults and leaves unrelated ones open', async () => {
    const organisation = await createOrganisation();
    const { id, asset_ids } = await addCableFault(organisation);
    await organisation.reportFault(asset_ids[0], 'DOOR');

    const cableFault = await organisation.api.patch('/cable-faults/{id}', {
      path: { id },
      body: { status: 'closed' },
    });

    expect(listStatuses(cableFault)).toEqual(['faulty', 'ok', 'ok']);
  });
});
