import { randomUUID } from 'node:crypto';

import { subHours } from 'date-fns';

import { buildGuaranteedLantern } from '@/test/buildGuaranteedLantern';

import { buildRefusal, buildSyncItem, describeBackends } from './backends';

describeBackends((createOrganisation) => {
  test("a clerk's report is a public fault with the type's default code", async () => {
    const { addUser, addAsset, columnType } = await createOrganisation();
    const clerk = await addUser('clerk');
    const { id } = await addAsset('A1');

    const fault = await clerk.api.post('/faults', {
      body: { device_created_id: randomUUID(), asset_id: id },
    });

    expect(fault).toMatchObject({
      number: 1,
      source: 'public',
      fault_code_id: columnType.default_fault_code_id,
      asset: { status: 'faulty' },
    });
  });

  test('a report publishes a live event that names the asset', async () => {
    const { addAsset, reportFault, receiveAssetEvent } = await createOrganisation();
    const { id } = await addAsset('A1');

    expect(await receiveAssetEvent(() => reportFault(id))).toMatchObject({ asset_ids: [id] });
  });

  test('a repeat within 24 hours is refused with the existing fault', async () => {
    const { addAsset, reportFault } = await createOrganisation();
    const { id } = await addAsset('A1');
    const fault = await reportFault(id);

    await expect(reportFault(id)).rejects.toMatchObject(
      buildRefusal(409, 'already_reported', { existing_fault_id: fault.id }),
    );
  });

  test('a repeat after 24 hours joins the open ticket', async () => {
    const { api, addAsset, reportFault, raiseTicket } = await createOrganisation();
    const { id } = await addAsset('A1');
    const payload = { id: randomUUID(), asset_id: id };
    await api.post('/sync', {
      body: { items: [buildSyncItem({ kind: 'create_fault', payload }, subHours(new Date(), 25))] },
    });
    await raiseTicket([id]);

    expect(await reportFault(id)).toMatchObject({ number: 2, status: 'ticketed', ticket: { number: 1 } });
  });

  test.each([
    ['note goes to the existing fault', 'add_fault_note', { note: 'Still dark' }, [{ text: 'Still dark' }]],
    ['Undo leaves the existing fault open', 'cancel_fault', {}, []],
  ])("a duplicate's queued %s", async (_name, kind, fields, expectedNotes) => {
    const { api, addAsset, reportFault } = await createOrganisation();
    const asset = await addAsset('A1');
    await reportFault(asset.id);
    const fault_id = randomUUID();
    const items = [
      buildSyncItem({ kind: 'create_fault', payload: { id: fault_id, asset_id: asset.id } }),
      buildSyncItem({ kind, payload: { fault_id, ...fields } }),
    ];

    const { results, assets } = await api.post('/sync', { body: { items } });

    expect(results.map((result) => result.outcome)).toEqual(['already_reported', 'applied']);
    expect(assets[0].unresolved_faults).toMatchObject([{ number: 1, notes: expectedNotes }]);
  });

  test('a repeated sync item returns its first result', async () => {
    const { api, addAsset } = await createOrganisation();
    const payload = { id: randomUUID(), asset_id: (await addAsset('A1')).id };
    const body = { items: [buildSyncItem({ kind: 'create_fault', payload })] };
    await api.post('/sync', { body });

    expect((await api.post('/sync', { body })).results).toMatchObject([
      { outcome: 'applied', record_id: payload.id },
    ]);
  });

  test('a rejected sync item does not stop the next one', async () => {
    const { api, addAsset } = await createOrganisation();
    const items = [randomUUID(), (await addAsset('A1')).id].map((asset_id) =>
      buildSyncItem({ kind: 'create_fault', payload: { id: randomUUID(), asset_id } }),
    );

    const { results } = await api.post('/sync', { body: { items } });

    expect(results).toMatchObject([
      { outcome: 'rejected', error: { code: 'not_found' } },
      { outcome: 'applied' },
    ]);
  });

  test('the list has unticketed faults first, by priority', async () => {
    const { api, addAsset, reportFault, raiseTicket } = await createOrganisation();
    const { id } = await addAsset('A1');
    await reportFault(id, 'DOOR');
    await raiseTicket([id]);
    await reportFault(id, 'DAY');
    await reportFault(id, 'OUT');

    expect((await api.get('/faults')).items.map((fault) => fault.priority)).toEqual(['p2', 'p3', 'p1']);
  });

  test('a fault is found by its number', async () => {
    const { api, addAsset, reportFault } = await createOrganisation();
    await reportFault((await addAsset('A')).id);
    await reportFault((await addAsset('B')).id);

    expect((await api.get('/faults', { query: { search: 'f-2' } })).items).toMatchObject([
      { asset: { reference: 'B' } },
    ]);
  });

  test('a fault on a component under guarantee flags a claim', async () => {
    const { api, addAsset, reportFault } = await createOrganisation();

    await reportFault((await addAsset('A1', { components: [buildGuaranteedLantern()] })).id);

    expect((await api.get('/claims')).items).toMatchObject([{ status: 'flagged', supplier: 'Brightway' }]);
  });

  test('cancelling a fault deletes its flagged claim', async () => {
    const { api, addAsset, reportFault } = await createOrganisation();
    const fault = await reportFault((await addAsset('A1', { components: [buildGuaranteedLantern()] })).id);

    await api.post('/faults/cancel', { body: { fault_ids: [fault.id], reason: 'Wrong column' } });

    expect((await api.get('/claims')).items).toEqual([]);
  });

  test('a claim can be recovered only after it is accepted', async () => {
    const { api, addAsset, reportFault } = await createOrganisation();
    await reportFault((await addAsset('A1', { components: [buildGuaranteedLantern()] })).id);
    const claim_ids = (await api.get('/claims')).items.map((claim) => claim.id);
    const recoverClaim = () =>
      api.post('/claims/decide', { body: { claim_ids, status: 'recovered', amount: '120.55' } });

    await expect(recoverClaim()).rejects.toMatchObject(buildRefusal(409, 'invalid_transition'));
    await api.post('/claims/decide', { body: { claim_ids, status: 'accepted' } });
    await recoverClaim();

    expect(await api.get('/claims/summary')).toMatchObject({ recovered_count: 1, total_recovered: '120.55' });
  });
});
