import { randomUUID } from 'node:crypto';

import { buildColumn, lookups } from '@/test/tickets/recordFixtures';

import { buildWorkSubmission } from './buildWorkSubmission';
import { chooseWorkType, createRemoval, listComponentSlots } from './componentSlots';
import { createWorkDraft, patchEntry, SHARED_ENTRY_KEY } from './workDraft';
import { createWorkDraftSchema } from './workSchema';

const columns = [buildColumn('A1', 70), buildColumn('A2', 40)];

function buildDraft(entryFields = {}, assets = columns) {
  const draft = createWorkDraft(
    'draft',
    assets.map((asset) => asset.id),
  );
  return {
    ...draft,
    entries: patchEntry(draft.entries, SHARED_ENTRY_KEY, { workType: 'Repaired', ...entryFields }),
  };
}

function buildLanternEntry(assets = columns) {
  const { entries, assetIds } = buildDraft({}, assets);
  return chooseWorkType(
    entries[SHARED_ENTRY_KEY],
    'Lantern replaced',
    listComponentSlots(assets),
    new Set(assetIds),
  );
}

function submitDraft(draft, assets = columns) {
  return buildWorkSubmission(draft, assets, lookups.asset_types, randomUUID);
}

function listErrorPaths(draft) {
  const { error } = createWorkDraftSchema(draft, columns, lookups.asset_types).safeParse(draft);
  return error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

test('"same for all" replaces each lantern like for like', () => {
  expect(submitDraft(buildDraft(buildLanternEntry())).workRecords).toMatchObject([
    {
      component_changes: [
        { removed_component_id: 'A1-lantern', new_component: { wattage_w: 70, guarantee_months: 24 } },
      ],
    },
    {
      component_changes: [
        { removed_component_id: 'A2-lantern', new_component: { wattage_w: 40, guarantee_months: 24 } },
      ],
    },
  ]);
});

test('a typed wattage applies to every new lantern', () => {
  const entry = buildLanternEntry();
  entry.componentChanges[0].newComponent.wattage_w = '22,5';

  const { workRecords } = submitDraft(buildDraft(entry));

  expect(workRecords.map((record) => record.component_changes[0].new_component.wattage_w)).toEqual([
    22.5, 22.5,
  ]);
});

test('"Lantern replaced" does not choose between two lanterns of one asset', () => {
  const [lantern] = columns[0].components;
  const twinColumn = { ...columns[0], components: [lantern, { ...lantern, id: 'second-lantern' }] };

  expect(buildLanternEntry([twinColumn]).componentChanges).toEqual([]);
});

test('a removal skips an asset that lacks the component', () => {
  const assets = [columns[0], { ...columns[1], components: [] }];
  const draft = buildDraft({ componentChanges: listComponentSlots(assets).map(createRemoval) });

  expect(submitDraft(draft, assets).workRecords.map((record) => record.component_changes)).toEqual([
    [{ removed_component_id: 'A1-lantern' }],
    [],
  ]);
});

test.each([
  [false, ['Repaired', 'Made safe']],
  [true, ['Repaired', 'Repaired']],
])(
  'with isSameForAll %s and an entry for the second asset, the work types are %j',
  (isSameForAll, expectedTypes) => {
    const draft = buildDraft();
    const entries = patchEntry(draft.entries, 'A2', { workType: 'Made safe' });

    const { workRecords } = submitDraft({ ...draft, entries, isSameForAll });

    expect(workRecords.map((record) => record.work_type)).toEqual(expectedTypes);
  },
);

test('only edited custom fields are sent', () => {
  expect(submitDraft(buildDraft({ custom: { height: '8' } })).workRecords[0].custom).toEqual({ height: 8 });
});

test('a shared photo is attached to the first 20 assets', () => {
  const assets = Array.from({ length: 21 }, (_, index) => buildColumn(`A${index}`));

  expect(submitDraft(buildDraft({ photoFileNames: ['photo.jpg'] }, assets), assets).photos).toHaveLength(20);
});

test.each([
  ['a required field that was not edited', {}, []],
  ['a cleared required field', { custom: { owner: '' } }, ['entries.shared.custom.owner']],
  ['a blank work type', { workType: ' ' }, ['entries.shared.workType']],
  [
    'a reading without a value',
    { readings: [{ name: 'Voltage', value: '', unit: 'V' }] },
    ['entries.shared.readings.0.value'],
  ],
])('validation of %s', (_name, entryFields, expectedPaths) => {
  expect(listErrorPaths(buildDraft(entryFields))).toEqual(expectedPaths);
});
