import { randomUUID } from 'node:crypto';

import { waitUntil } from '@/test/sync/headlessDevice';
import { type InMemoryDevice, startInMemoryDevice } from '@/test/sync/inMemoryDevice';
import { buildCompletion } from '@/test/sync/writeBuilders';
import type { Asset, TicketSummary } from '@/types/api';

let device: InMemoryDevice;
let asset: Asset;
let ticket: TicketSummary;

const getTicketStore = () => device.getServices().ticketStore;

beforeEach(async () => {
  device = await startInMemoryDevice();
  asset = await device.addAsset({ reference: 'LC-1', components: [{ kind: 'Photocell' }] });
  const assignee_id = device.getSessionState().account!.user.id;
  const body = { asset_ids: [asset.id], grouping: 'grouped' as const, assignee_id };
  [ticket] = (await device.adminApi.post('/tickets', { body })).items;
  await getTicketStore().loadOwnTickets();
});

test("a cold start offline has the user's tickets and the details of their assets", async () => {
  device.setConnected(false);
  await device.restart();

  await device
    .getAssetStore()
    .loadAssets([asset.id])
    .catch(() => {});

  expect(getTicketStore().listOwnTickets()).toMatchObject([{ number: 1, status: 'assigned' }]);
  expect(device.getAssetStore().getAsset(asset.id)?.components).toMatchObject([{ kind: 'Photocell' }]);
});

test("the list has every page of the user's tickets", async () => {
  const asset_ids = Array.from({ length: 200 }, () => randomUUID());
  asset_ids.forEach((id) => device.state.assets.set(id, { ...asset, id, reference: id }));
  const { assignee_id } = ticket;
  await device.adminApi.post('/tickets', { body: { asset_ids, grouping: 'per_asset', assignee_id } });

  await getTicketStore().loadOwnTickets();

  expect(getTicketStore().listOwnTickets()).toHaveLength(201);
});

test('a ticket stays in the list while its completion is queued', async () => {
  device.setConnected(false);

  await device.enqueueWrite(buildCompletion(ticket.id, asset.id));

  expect(getTicketStore().listOwnTickets()).toMatchObject([{ number: 1, status: 'completed' }]);
});

test('a queued Fix now ticket joins the list', async () => {
  device.setConnected(false);

  await device.enqueueWrite({ kind: 'create_own_ticket', payload: { id: randomUUID(), asset_id: asset.id } });

  expect(getTicketStore().listOwnTickets()).toHaveLength(2);
});

test('a slow list does not bring back a completed ticket', async () => {
  const reply = device.delayNextReply('GET /tickets/own');
  const slowLoad = getTicketStore().loadOwnTickets();
  await waitUntil(() => reply.isHeld);
  await device.sendWrite(buildCompletion(ticket.id, asset.id));

  reply.release();
  await slowLoad;

  expect(getTicketStore().listOwnTickets()).toEqual([]);
});

test('a ticket that is taken from the user leaves the list but stays readable', async () => {
  await device.adminApi.patch('/tickets/{id}', { path: ticket, body: { assignee_id: null } });

  await getTicketStore().loadOwnTickets();

  expect(getTicketStore().listOwnTickets()).toEqual([]);
  expect(getTicketStore().getTicket(ticket.id)?.number).toBe(1);
});
