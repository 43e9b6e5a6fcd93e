import { applyWrites, buildColumn, buildWrite } from '@/test/tickets/recordFixtures';

import { applyPendingWritesToSummary } from './applyPendingWrites';
import { listHistoryEntryIds } from './listAffectedIds';

const report = buildWrite('create_fault', { id: 'fault', asset_id: 'A1' });
const undo = buildWrite('cancel_fault', { fault_id: 'fault' });
const note = buildWrite('add_fault_note', { fault_id: 'fault', note: 'By the bus stop' });
const fixNow = buildWrite('create_own_ticket', { id: 'ticket', asset_id: 'A1' });
const start = buildWrite('start_ticket', { ticket_id: 'ticket' });
const edit = buildWrite('update_asset', { asset_id: 'A1', street: 'Low Road', custom: { owner: 'Council' } });

function buildCompletion(fields = {}, metadata = {}) {
  const component_changes = [
    {
      removed_component_id: 'A1-lantern',
      new_component: { id: 'new', kind: 'Lantern', guarantee_months: 24 },
    },
  ];
  const workRecord = {
    id: 'work',
    asset_id: 'A1',
    work_type: 'Lantern replaced',
    component_changes,
    ...fields,
  };
  return buildWrite('complete_ticket', { ticket_id: 'ticket', work_records: [workRecord] }, metadata);
}

const okRecords = { assets: [buildColumn('A1'), buildColumn('A2')], tickets: [] };
const startedRecords = applyWrites(okRecords, report, fixNow, start);

describe('faults', () => {
  test('a report makes the asset faulty with the default code', () => {
    expect(applyWrites(okRecords, report).assets[0]).toMatchObject({
      status: 'faulty',
      history: [{ fault: { fault_code_id: 'out', priority: 'p2', source: 'staff' } }],
    });
  });

  test('Undo cancels the fault', () => {
    expect(applyWrites(okRecords, report, undo).assets[0]).toMatchObject({
      status: 'ok',
      history: [{ fault: { status: 'cancelled' } }],
    });
  });

  test.each([
    ['2027-06-02T09:59:59.000Z', 1],
    ['2027-06-02T10:00:00.000Z', 2],
  ])('a repeat at %s leaves %i unresolved faults', (occurred_at, expectedCount) => {
    const repeat = buildWrite('create_fault', { id: 'repeat', asset_id: 'A1' }, { occurred_at });

    expect(applyWrites(okRecords, report, repeat).assets[0].unresolved_faults).toHaveLength(expectedCount);
  });

  test("a note appears on the fault's ticket", () => {
    expect(applyWrites(startedRecords, note).tickets[0].faults[0].notes).toMatchObject([
      { text: 'By the bus stop' },
    ]);
  });
});

describe('tickets', () => {
  test('Fix now creates a ticket that is due by the priority of the fault', () => {
    expect(applyWrites(okRecords, report, fixNow).tickets).toMatchObject([
      {
        status: 'assigned',
        assignee_id: 'operative',
        due_at: '2027-06-04T10:00:00.000Z',
        fault_ids: ['fault'],
      },
    ]);
  });

  test('starting a ticket that is not cached still puts its asset in work', () => {
    const { assets } = applyWrites(okRecords, report, fixNow);

    expect(applyWrites({ assets, tickets: [] }, start).assets[0].status).toBe('in_work');
  });

  test('a fault that the ticket does not cover keeps the asset faulty after the work', () => {
    const otherReport = buildWrite('create_fault', { id: 'other', asset_id: 'A1', fault_code_id: 'door' });

    expect(applyWrites(startedRecords, otherReport, buildCompletion()).assets[0]).toMatchObject({
      status: 'faulty',
      unresolved_faults: [{ id: 'other' }],
    });
  });

  test("a replacement is dated in the organisation's time zone", () => {
    const completion = buildCompletion({}, { occurred_at: '2027-06-01T23:30:00.000Z' });

    expect(applyWrites(startedRecords, completion).assets[0].components).toMatchObject([
      { id: 'new', installed_on: '2027-06-02', guarantee_ends_on: '2029-06-02' },
      { id: 'A1-lantern', removed_on: '2027-06-02' },
    ]);
  });

  test('work completes a ticket whose asset is not cached', () => {
    expect(applyWrites({ ...startedRecords, assets: [] }, buildCompletion()).tickets).toMatchObject([
      { status: 'completed', done_count: 1, first_asset: { status: 'ok' } },
    ]);
  });

  test('work fixes an asset whose ticket is not cached', () => {
    expect(applyWrites({ ...startedRecords, tickets: [] }, buildCompletion()).assets[0].status).toBe('ok');
  });

  test("a former assignee's work changes components and leaves the ticket open", () => {
    const tickets = [{ ...startedRecords.tickets[0], assignee_id: 'another-user' }];

    const result = applyWrites({ ...startedRecords, tickets }, buildCompletion());

    expect(result.assets[0].components[0].id).toBe('new');
    expect(result.tickets).toMatchObject([
      { status: 'in_progress', needs_review: true, faults: [{ status: 'ticketed' }] },
    ]);
  });
});

describe('edits', () => {
  test('a blank value clears a custom field', () => {
    const clearOwner = buildWrite('update_asset', { asset_id: 'A1', custom: { owner: ' ' } });

    expect(applyWrites(okRecords, edit, clearOwner).assets[0].custom).toEqual({});
  });

  test('a correction recalculates the end of the guarantee', () => {
    const component_corrections = [{ id: 'A1-lantern', installed_on: '2026-08-31', guarantee_months: 6 }];

    const { assets } = applyWrites(
      okRecords,
      buildWrite('update_asset', { asset_id: 'A1', component_corrections }),
    );

    expect(assets[0].components).toMatchObject([{ wattage_w: 70, guarantee_ends_on: '2027-02-28' }]);
  });

  test('listHistoryEntryIds names the entries that an edit adds', () => {
    const entryIds = applyWrites(okRecords, edit).assets[0].history.map((entry) => entry.id);

    expect(entryIds).toHaveLength(2);
    expect(listHistoryEntryIds(edit)).toEqual(expect.arrayContaining(entryIds));
  });
});

describe('server data', () => {
  const writes = [edit, report, note, fixNow, start, buildCompletion()];

  test.each([1, 2, 3, 4, 5, 6])(
    'that already contains the first %i writes gives the same result',
    (appliedCount) => {
      const serverData = applyWrites(okRecords, ...writes.slice(0, appliedCount));

      expect(applyWrites(serverData, ...writes)).toEqual(applyWrites(okRecords, ...writes));
    },
  );

  test('is not modified', () => {
    const expectedJson = JSON.stringify(startedRecords);

    applyWrites(startedRecords, ...writes);

    expect(JSON.stringify(startedRecords)).toBe(expectedJson);
  });

  test('that no write affects keeps its identity', () => {
    expect(applyWrites(okRecords, ...writes).assets[1]).toBe(okRecords.assets[1]);
  });
});

test.each([
  ['a report', [report], 'faulty'],
  ['an undone report', [report, undo], 'ok'],
  ['completed work', [report, buildCompletion()], 'ok'],
  ['work that needs a return visit', [report, buildCompletion({ needs_return_visit: true })], 'faulty'],
])('a summary without details reflects %s', (_name, writes, expectedStatus) => {
  expect(applyPendingWritesToSummary(okRecords.assets[0], writes).status).toBe(expectedStatus);
});
