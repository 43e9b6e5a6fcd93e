import type { ImportColumn, ImportMapping } from '@/types/api';

import { assignDestination, assignNewFields, listPositionColumns, listUnusedColumns } from './columnMapping';

test('a target moves from its previous column', () => {
  const mapping: ImportMapping = [
    { column: 'ID', target: 'reference' },
    { column: 'Unit', target: 'ignore' },
  ];

  expect(assignDestination(mapping, 'Unit', { target: 'reference' })).toEqual([
    { column: 'ID', target: 'ignore' },
    { column: 'Unit', target: 'reference' },
  ]);
});

describe('a column with answers', () => {
  const mapping: ImportMapping = [
    { column: 'Load', target: 'lantern_wattage_w', replacements: { high: '250' } },
  ];

  test('loses them when its target changes', () => {
    expect(assignDestination(mapping, 'Load', { target: 'street' })).toEqual([
      { column: 'Load', target: 'street' },
    ]);
  });

  test('keeps them when the same target is chosen again', () => {
    expect(assignDestination(mapping, 'Load', { target: 'lantern_wattage_w' })[0].replacements).toEqual({
      high: '250',
    });
  });
});

test('unused columns that have values become new fields of their suggested kinds', () => {
  const columns: ImportColumn[] = [
    { name: 'Height', sample_values: ['8'], suggested_kind: 'number' },
    { name: 'Spread', sample_values: ['3'], suggested_kind: 'number' },
    { name: 'Notes', sample_values: [], suggested_kind: 'text' },
  ];
  const mapping: ImportMapping = columns.map(({ name }) => ({ column: name, target: 'ignore' }));

  expect(assignNewFields(mapping, listUnusedColumns(mapping, columns))).toEqual([
    { column: 'Height', target: 'new_field', field_kind: 'number' },
    { column: 'Spread', target: 'new_field', field_kind: 'number' },
    { column: 'Notes', target: 'ignore' },
  ]);
});

test('a latitude without a longitude is no position', () => {
  expect(listPositionColumns([{ column: 'Lat', target: 'latitude' }])).toEqual([]);
});
