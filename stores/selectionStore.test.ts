import { SelectionLimitError } from '@/lib/selection/selectionLimit';
import type { AssetSummary } from '@/types/api';

import { createSelectionStore } from './selectionStore';

const loop = [
  { lat: 0, lng: 0 },
  { lat: 1, lng: 0 },
  { lat: 0, lng: 1 },
];

function buildAsset(reference: string, status: AssetSummary['status'] = 'ok'): AssetSummary {
  return { id: reference, reference, status, type_id: 'column', street: '', lat: 0, lng: 0, version: 1 };
}

const buildAssets = (count: number) =>
  Array.from({ length: count }, (_, index) => buildAsset(`C-${index + 1}`));

function createStoreWith(assets: AssetSummary[]) {
  const store = createSelectionStore();
  store.getState().addLoop(loop, assets);
  return {
    ...store.getState(),
    getState: store.getState,
    listSelected: () => [...store.getState().selectedIds],
  };
}

test('lists faulty assets first, then by the number in the reference', () => {
  const store = createStoreWith([buildAsset('C-10'), buildAsset('C-9'), buildAsset('C-11', 'faulty')]);
  expect(store.listSelected()).toEqual(['C-11', 'C-9', 'C-10']);
});

test('counts an asset inside two loops once', () => {
  const store = createStoreWith(buildAssets(2));
  store.addLoop(loop, buildAssets(3));
  expect(store.listSelected()).toEqual(['C-1', 'C-2', 'C-3']);
});

test('keeps an unticked asset unticked when another loop is added', () => {
  const store = createStoreWith(buildAssets(2));
  store.toggleAsset(buildAsset('C-1'));
  store.addLoop(loop, [buildAsset('C-3')]);
  expect(store.listSelected()).toEqual(['C-2', 'C-3']);
});

test('refuses a loop that takes the selection to 2,001 and changes nothing', () => {
  const store = createStoreWith(buildAssets(2000));
  expect(() => store.addLoop(loop, [buildAsset('X')])).toThrow(SelectionLimitError);
  expect([store.getState().selectedAssets.length, store.getState().loops.length]).toEqual([2000, 1]);
});

test('refuses a tap that takes the selection to 2,001', () => {
  expect(() => createStoreWith(buildAssets(2000)).toggleAsset(buildAsset('X'))).toThrow(SelectionLimitError);
});

test('follows the status of a selected asset and ignores other assets', () => {
  const store = createStoreWith(buildAssets(1));
  store.applyAssetChanges({ upserted: [buildAsset('C-1', 'faulty'), buildAsset('X')], removedIds: [] });
  expect(store.getState().selectedAssets).toMatchObject([{ reference: 'C-1', status: 'faulty' }]);
});

test('drops a deleted asset', () => {
  const store = createStoreWith(buildAssets(2));
  store.applyAssetChanges({ upserted: [], removedIds: ['C-1'] });
  expect(store.listSelected()).toEqual(['C-2']);
});
