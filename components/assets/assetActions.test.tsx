import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/formActions';
import { createTestDevice, renderApp } from '@/test/renderApp';
import { addFaultyColumn, raiseTicket } from '@/test/tickets/ticketActions';

async function createTicketedColumn() {
  const device = createTestDevice();
  const assetId = await addFaultyColumn(device, '7001');
  await raiseTicket(device, [assetId], { instructions: 'Use the insulated platform.' });
  return { device, assetId, path: `/asset/${assetId}` };
}

test('a ticketed asset leads a supervisor to its ticket', async () => {
  const { device, path } = await createTicketedColumn();
  await renderApp({ device, role: 'supervisor', path });

  await pressButton('View ticket');

  expect(await screen.findByText('Reassign')).toBeOnTheScreen();
});

test('a ticketed asset with a new fault offers Raise ticket', async () => {
  const { device, assetId, path } = await createTicketedColumn();
  await device.reportFault(assetId, { code: 'DOOR' });

  await renderApp({ device, role: 'supervisor', path });

  expect(await screen.findByText('Raise ticket')).toBeOnTheScreen();
});

test('Complete work opened from the asset shows the instructions of the ticket', async () => {
  const { device, path } = await createTicketedColumn();
  await renderApp({ device, role: 'operative', path });

  await pressButton('Complete work');

  expect(await screen.findByText('Use the insulated platform.')).toBeOnTheScreen();
});

test('Show on map on a fault opens the sheet of its asset', async () => {
  const { device } = await createTicketedColumn();
  const { items } = await device.getApi('clerk').get('/faults');
  await renderApp({ device, role: 'clerk', path: `/fault/${items[0].id}` });

  await pressButton('Show on map');

  expect(await screen.findByText('Full record and history')).toBeOnTheScreen();
});
