import { listAssetDetails } from './assetDetails';
import { calculateLoad, describeGuarantee } from './components';
import { describeChangeEntry, describeWorkEntry } from './historyText';

const asset = { lat: 51.5, lng: -0.1, custom: {}, components: [] };

test('the load adds active components and ignores removed ones', () => {
  expect(
    calculateLoad([{ wattage_w: 40 }, { wattage_w: 2 }, { wattage_w: 70, removed_on: '2026-01-01' }]),
  ).toBe(42);
});

test('a load of 0 W is known', () => {
  expect(calculateLoad([{ wattage_w: 0 }])).toBe(0);
});

test('a required field without a value shows as missing', () => {
  const assetType = { fields: [{ key: 'owner', label: 'Owner', kind: 'text', required: true }] };

  expect(listAssetDetails(asset, assetType)[0]).toMatchObject({ label: 'Owner', value: 'Missing' });
});

test.each([
  ['Height (m)', { label: 'Height', value: '8 m' }],
  ['Score (2019)', { label: 'Score (2019)', value: '8' }],
])('the number field %s is listed as %j', (label, expectedDetail) => {
  const assetType = { fields: [{ key: 'size', label, kind: 'number' }] };

  expect(listAssetDetails({ ...asset, custom: { size: 8 } }, assetType)[0]).toEqual(expectedDetail);
});

test('a hidden field is not listed', () => {
  const assetType = { fields: [{ key: 'owner', label: 'Owner', kind: 'text', hidden: true }] };

  expect(
    listAssetDetails({ ...asset, custom: { owner: 'Council' } }, assetType).map(({ label }) => label),
  ).toEqual(['Position']);
});

test('a guarantee has ended on its end date', () => {
  expect(describeGuarantee({ guarantee_ends_on: '2027-01-08' }, '2027-01-08')).toBe(
    'Guarantee ended 8 Jan 2027',
  );
});

test('a change shows both values, its source and its author', () => {
  const change = { field_key: 'owner', before: 'Parish', after: 'Council', source: 'bulk_update' };

  expect(describeChangeEntry(change, [{ key: 'owner', label: 'Owner', kind: 'text' }], 'Sam')).toEqual({
    title: 'Owner changed',
    subtitle: 'Parish to Council · Bulk update · Sam',
  });
});

test('a replacement shows the change of wattage', () => {
  const component_changes = [{ removed_component: { wattage_w: 70 }, new_component: { wattage_w: 42 } }];

  expect(
    describeWorkEntry({ work_type: 'Lantern replaced', ticket_number: 7, component_changes }).subtitle,
  ).toBe('T-7 · 70 W to 42 W');
});
