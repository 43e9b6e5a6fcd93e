import { randomUUID } from 'node:crypto';

import { buildRefusal, buildSyncItem, type ContractOrganisation, describeBackends } from './backends';

const jpegFile = { uri: 'data:image/jpeg;base64,/9j/2Q==', name: 'photo.jpg', mimeType: 'image/jpeg' };

/** An operative's ticket for faulty columns with a 70 W lantern. completeWork records work on the first. */
async function assignTicket(organisation: ContractOrganisation, references = ['A1']) {
  const operative = await organisation.addUser('operative');
  const assets = [];
  for (const reference of references) {
    assets.push(await organisation.addAsset(reference, { components: [{ kind: 'Lantern', wattage_w: 70 }] }));
    await organisation.reportFault(assets.at(-1).id);
  }
  const { id } = await organisation.raiseTicket(
    assets.map((asset) => asset.id),
    { assignee_id: operative.user.id },
  );
  const workRecord = { id: randomUUID(), asset_id: assets[0].id, work_type: 'Repaired' };

  return {
    ticketId: id,
    asset: assets[0],
    syncAction: (kind) =>
      operative.api.post('/sync', { body: { items: [buildSyncItem({ kind, payload: { ticket_id: id } })] } }),
    completeWork: (fields = {}) =>
      operative.api.post('/tickets/{id}/complete', {
        path: { id },
        body: { device_created_id: randomUUID(), work_records: [{ ...workRecord, ...fields }] },
      }),
    uploadPhoto: (file = jpegFile) =>
      operative.api.upload('/work-records/{id}/photos', { path: { id: workRecord.id }, file }),
  };
}

describeBackends((createOrganisation) => {
  test('starting a ticket puts its asset in work', async () => {
    const { syncAction } = await assignTicket(await createOrganisation());

    expect(await syncAction('start_ticket')).toMatchObject({
      tickets: [{ status: 'in_progress' }],
      assets: [{ status: 'in_work' }],
    });
  });

  test('"Not started" makes the asset of a started ticket faulty again', async () => {
    const { syncAction } = await assignTicket(await createOrganisation());
    await syncAction('start_ticket');

    expect(await syncAction('unstart_ticket')).toMatchObject({
      tickets: [{ status: 'assigned' }],
      assets: [{ status: 'faulty' }],
    });
  });

  test('a replacement removes the old component and activates the new one', async () => {
    const organisation = await createOrganisation();
    const { asset, completeWork } = await assignTicket(organisation);

    await completeWork({
      component_changes: [
        { removed_component_id: asset.components[0].id, new_component: { kind: 'Lantern', wattage_w: 40 } },
      ],
    });

    expect(await organisation.getAsset(asset.id)).toMatchObject({
      status: 'ok',
      components: [
        { wattage_w: 40, installed_on: expect.any(String) },
        { wattage_w: 70, removed_on: expect.any(String) },
      ],
      history: [{ kind: 'work' }, { ticket: { status: 'completed' } }, { fault: { status: 'fixed' } }],
    });
  });

  test('an asset that is left out stays outstanding', async () => {
    const { completeWork } = await assignTicket(await createOrganisation(), ['A1', 'A2']);

    expect(await completeWork()).toMatchObject({
      status: 'in_progress',
      done_count: 1,
      assets: [{ status: 'ok' }, { status: 'in_work' }],
    });
  });

  test('a return visit completes the ticket and reopens the fault', async () => {
    const { completeWork } = await assignTicket(await createOrganisation());

    expect(await completeWork({ needs_return_visit: true })).toMatchObject({
      status: 'completed',
      faults: [{ status: 'open' }],
      assets: [{ status: 'faulty' }],
    });
  });

  test('work on a cancelled ticket is kept and flagged', async () => {
    const organisation = await createOrganisation();
    const { ticketId, completeWork } = await assignTicket(organisation);
    await organisation.api.post('/tickets/{id}/cancel', { path: { id: ticketId }, body: {} });

    expect(await completeWork()).toMatchObject({
      status: 'cancelled',
      needs_review: true,
      faults: [{ status: 'open' }],
      work_records: [{ review_reason: 'ticket_cancelled' }],
    });
  });

  test('Fix now raises a ticket that is assigned to the operative', async () => {
    const { addUser, addAsset, reportFault } = await createOrganisation();
    const operative = await addUser('operative');
    const fault = await reportFault((await addAsset('A1')).id);
    const items = [
      buildSyncItem({ kind: 'create_own_ticket', payload: { id: randomUUID(), asset_id: fault.asset_id } }),
    ];

    const { tickets } = await operative.api.post('/sync', { body: { items } });

    expect(tickets).toMatchObject([
      { number: 1, status: 'assigned', assignee_id: operative.user.id, fault_ids: [fault.id] },
    ]);
  });

  test('a sixth photo is refused and the five stay', async () => {
    const organisation = await createOrganisation();
    const { asset, completeWork, uploadPhoto } = await assignTicket(organisation);
    await completeWork();
    await Promise.all(Array.from({ length: 5 }, () => uploadPhoto()));

    await expect(uploadPhoto()).rejects.toMatchObject(buildRefusal(409, 'too_many_photos', { limit: 5 }));
    expect((await organisation.getAsset(asset.id)).history[0].work_record.photos).toHaveLength(5);
  });

  test('a file that is not an image is refused', async () => {
    const { completeWork, uploadPhoto } = await assignTicket(await createOrganisation());
    await completeWork();

    await expect(
      uploadPhoto({ uri: 'data:text/plain,notes', name: 'notes.txt', mimeType: 'text/plain' }),
    ).rejects.toMatchObject(buildRefusal(415, 'unsupported_image'));
  });
});
