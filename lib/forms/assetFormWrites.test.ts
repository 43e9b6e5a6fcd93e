import { createAssetFormSchema, toAssetFormValues } from './assetForm';
import { buildUpdateWrite } from './assetFormWrites';

const assetType = {
  fields: [
    { key: 'owner', kind: 'text' },
    { key: 'height', kind: 'number' },
    { key: 'legacy_code', kind: 'text', hidden: true },
  ],
};
const lantern = {
  id: 'lantern',
  kind: 'Lantern',
  make: 'Axia',
  supplier: '',
  wattage_w: 70,
  guarantee_months: 0,
};
const asset = {
  id: 'asset',
  type_id: 'column',
  reference: 'C-1',
  lat: 51.5,
  lng: -0.1,
  street: 'High Street',
  circuit_id: 'pillar',
  custom: { owner: '1', height: 6, legacy_code: 'X' },
  components: [lantern, { ...lantern, id: 'removed', removed_on: '2020-01-01' }],
};

function buildPayload(edits) {
  const form = createAssetFormSchema(assetType).parse({ ...toAssetFormValues(asset, assetType), ...edits });
  return buildUpdateWrite(asset, form)?.payload;
}

test('an unedited form gives no write', () => {
  expect(buildPayload({})).toBeUndefined();
});

test.each([
  ['a standard field', { street: ' Low Road ' }, { street: 'Low Road' }],
  ['a cleared circuit', { circuit: null }, { circuit_id: null }],
  ['both coordinates of a moved position', { position: { lat: 51.6, lng: -0.1 } }, { lat: 51.6, lng: -0.1 }],
  ['text that changed from 1 to 01', { custom: { owner: '01', height: '6.0' } }, { custom: { owner: '01' } }],
  ['a cleared custom value', { custom: { owner: '1', height: '' } }, { custom: { height: null } }],
  ['a removed component', { components: [] }, { component_changes: [{ removed_component_id: 'lantern' }] }],
  [
    'a cleared wattage',
    { components: [{ ...lantern, wattage_w: undefined }] },
    { component_corrections: [{ id: 'lantern', wattage_w: null }] },
  ],
  [
    'a replaced component',
    { components: [{ id: 'new', kind: 'LED lantern', replacedId: 'lantern' }] },
    {
      component_changes: [
        { removed_component_id: 'lantern', new_component: { id: 'new', kind: 'LED lantern' } },
      ],
    },
  ],
])('the patch holds only %s', (_description, edits, expectedPatch) => {
  expect(buildPayload(edits)).toEqual({ asset_id: 'asset', ...expectedPatch });
});
