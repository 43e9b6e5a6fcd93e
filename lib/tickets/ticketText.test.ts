import { formatDueLabel, formatTicketTitle } from './ticketText';

test.each([
  ['2027-06-01T09:20:00Z', '40 min overdue'],
  ['2027-06-01T15:30:00Z', 'Due 16:30'],
  ['2027-06-01T23:30:00Z', 'Due tomorrow'],
  ['2027-06-26T10:00:00Z', 'Due 26 Jun'],
])('at 11:00 BST on 1 June, a ticket due at %s reads "%s"', (due_at, expectedLabel) => {
  const now = new Date('2027-06-01T10:00:00Z');

  expect(formatDueLabel({ status: 'assigned', due_at }, now, 'Europe/London')).toBe(expectedLabel);
});

test.each([
  [{ fault_code_ids: ['Lamp out'], asset_ids: ['A1', 'A2'] }, 'Lamp out · 2 assets'],
  [{ fault_code_ids: ['Lamp out'], asset_ids: ['A1', 'A2'], asset_type_id: 'Sign' }, 'Lamp out · 2 signs'],
  [{ fault_code_ids: ['Door missing', 'Lamp out'], asset_ids: ['A1'] }, 'Door missing and 1 more'],
  [{ fault_code_ids: [], asset_ids: ['A1'], cable_fault_id: 'cable' }, 'Cable fault'],
  [{ fault_code_ids: [], asset_ids: ['A1'] }, 'Planned work'],
])('the title of %j is "%s"', (ticket, expectedTitle) => {
  const lookups = { getFaultLabel: (label) => label, getAssetType: (name) => ({ name }) };

  expect(formatTicketTitle(ticket, lookups)).toBe(expectedTitle);
});
