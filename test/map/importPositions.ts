import type { TestOrganisation } from '@/test/server/test-organisation';
import type { Position } from '@/types/api';

/** Adds a column at each position in one request, with the references C-1, C-2 and so on. */
export async function importPositions(organisation: TestOrganisation, positions: Position[]) {
  const rows = positions.map(({ lat, lng }, index) => `C-${index + 1},High Street,${lat},${lng}`);
  const csv = ['Reference,Street,Latitude,Longitude', ...rows].join('\n');
  await organisation.admin.api.upload('/imports/apply', {
    file: { uri: `data:text/csv,${encodeURIComponent(csv)}`, name: 'columns.csv', mimeType: 'text/csv' },
    fields: { type_id: (await organisation.getColumnType()).id },
  });
}
