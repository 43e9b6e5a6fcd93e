import { readFile } from 'node:fs/promises';

import { readBundledBounds } from './readBundledBounds';

test('the bundled archive covers central Helsinki', async () => {
  const archive = await readFile('assets/map/default-area.pmtiles');
  const readRange = async (_archiveName, offset, length) => archive.subarray(offset, offset + length);

  expect(await readBundledBounds({ readRange })).toEqual({
    west: 24.9350999,
    south: 60.1641,
    east: 24.9534999,
    north: 60.1792,
  });
});
