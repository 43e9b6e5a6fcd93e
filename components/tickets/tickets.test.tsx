import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { getUserWithRole } from '@/dev/in-memory-api/queries';
import { createTickets } from '@/dev/in-memory-api/ticketCreation';
import { enterText, pressLabel } from '@/test/formActions';
import { createTestDevice, openPath, pressText, renderApp } from '@/test/renderApp';
import { addFaultyColumn, getTicket, raiseTicket } from '@/test/tickets/ticketActions';

/** T-1 is the operative's and far away. T-2 is unassigned and at the device's position. */
async function createDeviceWithTickets() {
  const device = createTestDevice();
  const ticketId = await raiseTicket(device, [
    await addFaultyColumn(device, 'A1', { lat: 51.6, note: 'Dark since Monday' }),
  ]);
  await raiseTicket(device, [await addFaultyColumn(device, 'B1', { street: 'Low Road' })], {
    assignee_id: undefined,
  });
  return { device, ticketId };
}

async function raiseTicketAt(device, now, priority) {
  const scope = { state: device.state, user: getUserWithRole(device.state, 'supervisor'), now };
  const asset_ids = [await addFaultyColumn(device, 'C1')];
  return createTickets(scope, { asset_ids, grouping: 'grouped', priority }).items[0].id;
}

function expectListedTickets(expectedNumbers) {
  const listNumbers = () =>
    screen.queryAllByText(/^T-\d+ · /).map((text) => text.props.children.split(' ')[0]);
  return waitFor(() => expect(listNumbers()).toEqual(expectedNumbers));
}

describe('the list', () => {
  test('says when there are no open tickets', async () => {
    await renderApp({ role: 'operative', path: '/tickets' });

    expect(await screen.findByText('No open tickets')).toBeOnTheScreen();
  });

  test('shows an operative only their own tickets', async () => {
    const { device } = await createDeviceWithTickets();

    await renderApp({ device, role: 'operative', path: '/tickets' });

    await expectListedTickets(['T-1']);
  });

  test('counts overdue and later tickets in their own sections', async () => {
    const { device } = await createDeviceWithTickets();
    await raiseTicketAt(device, subDays(new Date(), 1).toISOString(), 'p1');

    await renderApp({ device, role: 'supervisor', path: '/tickets' });

    expect(await screen.findByText('Overdue · 1')).toBeOnTheScreen();
    expect(screen.getByText('Later · 2')).toBeOnTheScreen();
  });

  test('reports a server failure while the device is online', async () => {
    const device = createTestDevice();
    const { transport } = device.dependencies;
    const fetch = (request) =>
      new URL(request.url).pathname.endsWith('/tickets')
        ? new Response('{}', { status: 500 })
        : transport.fetch(request);
    device.dependencies.transport = { ...transport, fetch };

    await renderApp({ device, role: 'supervisor', path: '/tickets' });

    expect(await screen.findByText('The server had a problem. Try again in a moment.')).toBeOnTheScreen();
  });

  test('is searched by street', async () => {
    await renderApp({ ...(await createDeviceWithTickets()), role: 'supervisor', path: '/tickets' });

    await pressLabel('Search tickets');
    await enterText('Number, reference or street', 'low');

    await expectListedTickets(['T-2']);
  });

  test('is sorted by distance on request', async () => {
    await renderApp({ ...(await createDeviceWithTickets()), role: 'supervisor', path: '/tickets' });

    await pressText('By due date');
    await pressText('By distance');

    await expectListedTickets(['T-2', 'T-1']);
  });

  test('explains that the distance sort needs the location permission', async () => {
    const device = await renderApp({ role: 'supervisor', path: '/tickets' });
    device.dependencies.location.requestPermission.mockResolvedValue('blocked');

    await pressText('By due date');
    await pressText('By distance');

    expect(await screen.findByText('Allow location access to sort by distance.')).toBeOnTheScreen();
  });

  test("shows and counts a supervisor's offline Fix now ticket", async () => {
    const { device } = await createDeviceWithTickets();
    const assetId = await addFaultyColumn(device, 'C1');
    await renderApp({ device, role: 'supervisor', path: '/tickets' });
    await screen.findByText('Later · 2');
    await openPath(`/asset/${assetId}`);
    await screen.findByText('Fix now');
    await device.setOnline(false);

    await pressText('Fix now');
    await screen.findByText('Submit work');
    await pressLabel('Back');
    await pressLabel('Back');

    expect(await screen.findByText('New ticket · C1 · High Street')).toBeOnTheScreen();
    expect(screen.getByText('Later · 3')).toBeOnTheScreen();
  });

  test('marks a ticket that was completed offline as queued', async () => {
    const { device, ticketId } = await createDeviceWithTickets();
    await renderApp({ device, role: 'operative', path: '/tickets' });
    await expectListedTickets(['T-1']);
    await device.setOnline(false);

    await openPath(`/ticket/complete/${ticketId}`);
    await pressText('Repaired');
    await pressText('Submit work');

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
  });
});

describe('a ticket', () => {
  async function openTicket(role) {
    const { device, ticketId } = await createDeviceWithTickets();
    await renderApp({ device, role, path: `/ticket/${ticketId}` });
    await screen.findByText('Complete work');
    const expectTicket = (expectedTicket) =>
      waitFor(async () => expect(await getTicket(device, ticketId)).toMatchObject(expectedTicket));
    return { device, path: { id: ticketId }, expectTicket };
  }

  test("shows a caller's note to the operative", async () => {
    await openTicket('operative');

    expect(screen.getByText('“Dark since Monday”')).toBeOnTheScreen();
  });

  test('raised as p1 at 00:30 GMT on 28 March 2027 is due at 03:30 BST', async () => {
    const device = createTestDevice();
    const ticketId = await raiseTicketAt(device, '2027-03-28T00:30:00.000Z', 'p1');

    await renderApp({ device, role: 'supervisor', path: `/ticket/${ticketId}` });

    expect(await screen.findByText(/, 03:30$/)).toBeOnTheScreen();
  });

  test('cannot be cancelled or reassigned by an operative', async () => {
    await openTicket('operative');

    expect(screen.queryByText(/Cancel ticket|Reassign/)).toBeNull();
  });

  test('is reassigned by a supervisor', async () => {
    await openTicket('supervisor');

    await pressText('Reassign');
    await pressText('Aino Lehtonen');

    expect(await screen.findByText('T-1 assigned to Aino Lehtonen')).toBeOnTheScreen();
  });

  test('keeps a toast above its two rows of buttons', async () => {
    await openTicket('supervisor');
    fireEvent(screen.getByText('Reassign'), 'layout', { nativeEvent: { layout: { height: 128 } } });

    await pressText('Reassign');
    await pressText('Aino Lehtonen');

    await screen.findByText('T-1 assigned to Aino Lehtonen');
    expect(screen.getByTestId('toast')).toHaveStyle({ marginBottom: 136 });
  });

  test('tells its former assignee that it was reassigned', async () => {
    const { device, path } = await openTicket('operative');

    await act(() => device.getApi('admin').patch('/tickets/{id}', { path, body: { assignee_id: null } }));

    expect(await screen.findByText('This ticket is not assigned to you.')).toBeOnTheScreen();
  });

  test('takes a new priority', async () => {
    const { expectTicket } = await openTicket('supervisor');

    await pressLabel('Edit ticket');
    await pressText('P1 · 2 hours');
    await pressText('Save');

    await expectTicket({ priority: 'p1' });
  });

  test('is cancelled with a reason', async () => {
    const { expectTicket } = await openTicket('supervisor');

    await pressText('Cancel ticket');
    await enterText('Reason', 'Private light');
    await pressText('Yes, cancel it');

    await expectTicket({ status: 'cancelled', cancel_reason: 'Private light' });
  });

  test('returns to assigned with "Not started"', async () => {
    const { expectTicket } = await openTicket('operative');
    await pressText('Complete work');
    await expectTicket({ status: 'in_progress' });
    await pressLabel('Back');

    await pressText('Not started');

    await expectTicket({ status: 'assigned' });
  });

  test('says that cancelling needs a connection before asking for a reason', async () => {
    const { device } = await openTicket('supervisor');
    await device.setOnline(false);

    await pressText('Cancel ticket');

    expect(screen.getByText('Changing a ticket needs a connection.')).toBeOnTheScreen();
  });

  test('explains late work until a supervisor marks it reviewed', async () => {
    const { device, path, expectTicket } = await openTicket('supervisor');
    await act(async () => {
      const { asset_ids } = await device.getApi('admin').post('/tickets/{id}/cancel', { path, body: {} });
      const work_records = [{ id: randomUUID(), asset_id: asset_ids[0], work_type: 'Repaired' }];
      await device
        .getApi('operative')
        .post('/tickets/{id}/complete', { path, body: { device_created_id: randomUUID(), work_records } });
    });
    await screen.findByText(/This work arrived after the ticket was cancelled/);

    await pressText('Mark reviewed');

    await expectTicket({ needs_review: false });
  });
});

describe('Raise tickets', () => {
  async function openRaiseTickets() {
    const device = createTestDevice();
    const okAsset = await device.addAsset({ reference: 'A3' });
    const assetIds = [await addFaultyColumn(device, 'A1'), await addFaultyColumn(device, 'A2'), okAsset.id];
    await renderApp({ device, role: 'supervisor', path: `/ticket/new?assetIds=${assetIds}` });
    return () => [...device.state.tickets.values()].map((ticket) => ticket.asset_ids.length);
  }

  test('raises one ticket for each faulty asset, once, on a double tap', async () => {
    const listTicketSizes = await openRaiseTickets();
    const button = await screen.findByText('Raise 2 tickets');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await screen.findByText('2 tickets raised')).toBeOnTheScreen();
    expect(listTicketSizes()).toEqual([1, 1]);
  });

  test('raises one grouped ticket for all assets', async () => {
    const listTicketSizes = await openRaiseTickets();

    await pressText('All (3)');
    await pressText('One grouped ticket');
    await pressText('Raise 1 ticket');

    await screen.findByText('Ticket T-1 raised');
    expect(listTicketSizes()).toEqual([3]);
  });

  test('explains that an asset is already on an open ticket', async () => {
    const device = createTestDevice();
    const assetId = await addFaultyColumn(device, 'A1');
    await raiseTicket(device, [assetId]);

    await renderApp({ device, role: 'supervisor', path: `/ticket/new?assetIds=${assetId}` });

    expect(
      await screen.findByText('1 asset is already on an open ticket, with no new fault.'),
    ).toBeOnTheScreen();
  });
});
