import { randomUUID } from 'node:crypto';

import { differenceInHours } from 'date-fns';

import { buildRefusal, describeBackends } from './backends';

const listNumbers = ({ items }) => items.map((ticket) => ticket.number);

describeBackends((createOrganisation) => {
  test('a ticket takes the highest priority of its faults', async () => {
    const { addAsset, reportFault, raiseTicket } = await createOrganisation();
    const { id } = await addAsset('A1');
    await reportFault(id, 'DAY');
    await reportFault(id, 'DOOR');

    const ticket = await raiseTicket([id]);

    expect(ticket.priority).toBe('p1');
    expect(differenceInHours(ticket.due_at, ticket.created_at)).toBe(2);
  });

  test('the preview skips an asset that is already on an open ticket', async () => {
    const { api, addAsset, raiseTicket } = await createOrganisation();
    const asset_ids = [(await addAsset('A1')).id, (await addAsset('A2')).id];
    await raiseTicket([asset_ids[0]]);

    const preview = await api.post('/tickets/preview', { body: { asset_ids, grouping: 'per_asset' } });

    expect(preview).toMatchObject({
      ticket_count: 1,
      skipped_count: 1,
      groups: [{ priority: 'p3', ticket_count: 1 }],
    });
  });

  test('a repeated device_created_id returns the first tickets', async () => {
    const { addAsset, raiseTicket } = await createOrganisation();
    const { id } = await addAsset('A1');
    const device_created_id = randomUUID();
    await raiseTicket([id], { device_created_id });

    expect((await raiseTicket([id], { device_created_id })).number).toBe(1);
  });

  test('an operative lists only their own tickets', async () => {
    const { addUser, addAsset, raiseTicket } = await createOrganisation();
    const operative = await addUser('operative');
    await raiseTicket([(await addAsset('A1')).id]);
    await raiseTicket([(await addAsset('A2')).id], { assignee_id: operative.user.id });

    expect(listNumbers(await operative.api.get('/tickets'))).toEqual([2]);
  });

  test('the distance sort puts the nearest ticket first', async () => {
    const { api, addAsset, raiseTicket } = await createOrganisation();
    await raiseTicket([(await addAsset('Far', { lat: 60.2 })).id]);
    await raiseTicket([(await addAsset('Near', { lat: 60.1 })).id]);

    expect(listNumbers(await api.get('/tickets', { query: { sort: 'distance', lat: 60, lng: 25 } }))).toEqual(
      [2, 1],
    );
  });

  test('reassigning an in-progress ticket returns it to assigned', async () => {
    const { api, addUser, addAsset, raiseTicket } = await createOrganisation();
    const operative = await addUser('operative');
    const { id } = await raiseTicket([(await addAsset('A1')).id]);
    await api.post('/tickets/{id}/start', { path: { id }, body: { device_created_id: randomUUID() } });

    const ticket = await api.patch('/tickets/{id}', {
      path: { id },
      body: { assignee_id: operative.user.id },
    });

    expect(ticket).toMatchObject({ status: 'assigned', assets: [{ status: 'ok' }] });
  });

  test('removing a user unassigns their open ticket', async () => {
    const { api, addUser, addAsset, raiseTicket } = await createOrganisation();
    const { user } = await addUser('operative');
    const { id } = await raiseTicket([(await addAsset('A1')).id], { assignee_id: user.id });

    await api.delete('/users/{id}', { path: { id: user.id } });

    expect((await api.get('/tickets/{id}', { path: { id } })).status).toBe('new');
  });

  test('a clerk cannot be assigned', async () => {
    const { addUser, addAsset, raiseTicket } = await createOrganisation();
    const clerk = await addUser('clerk');
    const { id } = await addAsset('A1');

    await expect(raiseTicket([id], { assignee_id: clerk.user.id })).rejects.toMatchObject(
      buildRefusal(409, 'assignee_unavailable'),
    );
  });

  test('cancelling returns the faults to open', async () => {
    const { api, addAsset, reportFault, raiseTicket } = await createOrganisation();
    const fault = await reportFault((await addAsset('A1')).id);
    const { id } = await raiseTicket([fault.asset_id]);

    const ticket = await api.post('/tickets/{id}/cancel', { path: { id }, body: {} });

    expect(ticket).toMatchObject({ status: 'cancelled', faults: [{ status: 'open' }] });
  });

  test('a cancelled ticket cannot be changed', async () => {
    const { api, addAsset, raiseTicket } = await createOrganisation();
    const { id } = await raiseTicket([(await addAsset('A1')).id]);
    await api.post('/tickets/{id}/cancel', { path: { id }, body: {} });

    await expect(
      api.patch('/tickets/{id}', { path: { id }, body: { priority: 'p1' } }),
    ).rejects.toMatchObject(buildRefusal(409, 'ticket_closed'));
  });
});
