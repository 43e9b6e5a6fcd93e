import { createApiClient } from '@/services/api/apiClient';
import { buildFaultNote, buildFaultReport } from '@/test/sync/writeBuilders';

import { selectBatch, sendBatch } from './syncBatch';

function addMetadata(writes) {
  return writes.map((write, index) => ({
    ...write,
    device_created_id: `write-${index}`,
    occurred_at: '2027-01-08T12:00:00Z',
    user_id: 'user',
  }));
}

const buildNotes = (notes: string[]) => addMetadata(notes.map((note) => buildFaultNote('fault', note)));

describe('selectBatch', () => {
  test('takes at most 200 writes', () => {
    expect(selectBatch(buildNotes(Array(201).fill('note')))).toHaveLength(200);
  });

  test('stays below a million characters', () => {
    expect(selectBatch(buildNotes(Array(3).fill('x'.repeat(400_000))))).toHaveLength(2);
  });

  test('takes a single larger write alone', () => {
    expect(selectBatch(buildNotes(['x'.repeat(1_200_000), 'note']))).toHaveLength(1);
  });

  test('ends before a write that needs a record from the same batch', () => {
    const report = buildFaultReport('asset');
    const writes = addMetadata([
      report,
      buildFaultReport('asset'),
      buildFaultNote(report.payload.id, 'note'),
    ]);

    expect(selectBatch(writes).map((write) => write.kind)).toEqual(['create_fault', 'create_fault']);
  });
});

describe('sendBatch to a server that refuses any body with one particular write', () => {
  async function fetch(request: Request) {
    const { items } = await request.json();
    if (items.some((item) => item.payload.note === 'invalid')) {
      return Response.json({ code: 'validation_failed', message: 'body is invalid' }, { status: 400 });
    }
    return Response.json({
      results: items.map(({ device_created_id }) => ({ device_created_id, outcome: 'applied' })),
    });
  }
  const api = createApiClient({ baseUrl: 'http://localhost', transport: { fetch }, getToken: () => 'token' });

  test('sends the writes before it', async () => {
    const { results } = await sendBatch(api, buildNotes(['valid', 'invalid', 'valid']));

    expect(results).toEqual([{ device_created_id: 'write-0', outcome: 'applied' }]);
  });

  test('rejects only that write', async () => {
    const { results } = await sendBatch(api, buildNotes(['invalid', 'valid']));

    expect(results).toMatchObject([
      { device_created_id: 'write-0', outcome: 'rejected', error: { code: 'validation_failed' } },
    ]);
  });
});
