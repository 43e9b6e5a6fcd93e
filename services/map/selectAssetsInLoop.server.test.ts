import fc from 'fast-check';

import { startTemporaryServer, type TemporaryServer } from '@/dev/runner/temporary-server';
import { NO_FILTER } from '@/lib/selection/assetFilter';
import { SelectionLimitError } from '@/lib/selection/selectionLimit';
import { importPositions } from '@/test/map/importPositions';
import { offsetPosition } from '@/test/map/screenGeometry';
import { createTestOrganisation, TEST_CENTRE, type TestOrganisation } from '@/test/server/test-organisation';
import type { AssetSummary, Position } from '@/types/api';

import { selectAssetsInLoop } from './selectAssetsInLoop';

const SEED = 20270108;

const toPosition = ([east, north]: [number, number]) => offsetPosition(TEST_CENTRE, east, north);
const buildMetres = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: min * 1000, max: max * 1000 })).map((millimetres) => millimetres / 1000);
const buildPosition = (maxMetres: number) =>
  fc.tuple(buildMetres(-maxMetres, maxMetres), buildMetres(-maxMetres, maxMetres)).map(toPosition);
const buildSquare = (half: number) => [
  toPosition([-half, -half]),
  toPosition([half, -half]),
  toPosition([half, half]),
  toPosition([-half, half]),
];

function buildSpiral(turnCount: number) {
  return fc.array(buildMetres(40, 320), { minLength: 12, maxLength: 200, size: 'max' }).map((radii) =>
    radii.map((radius, index) => {
      const angle = (2 * Math.PI * turnCount * index) / radii.length;
      return toPosition([radius * Math.cos(angle), radius * Math.sin(angle)]);
    }),
  );
}

let server: TemporaryServer;
let organisation: TestOrganisation;
let inventory: AssetSummary[];

/** 2,000 assets within 300 m of the centre on each axis, and one more 1,000 m east. */
beforeAll(async () => {
  server = await startTemporaryServer();
  organisation = await createTestOrganisation(server);
  const positions = [...fc.sample(buildPosition(300), { seed: SEED, numRuns: 2000 }), toPosition([1000, 0])];
  await importPositions(organisation, positions);
  inventory = (await organisation.admin.api.get('/assets', { query: { bbox: '24,60,26,61' } })).items;
});

afterAll(() => server.stop());

async function selectReferences(loop: Position[], source: 'device' | 'server') {
  const assetStore = {
    isAreaCached: () => true,
    isAreaCurrent: () => source === 'device',
    listSummaries: () => inventory,
    mergeSummaries: () => {},
    getSummary: () => undefined,
  };
  const assets = await selectAssetsInLoop(
    { api: organisation.admin.api, assetStore, isOnline: true },
    loop,
    NO_FILTER,
  );
  return assets.map((asset) => asset.reference).sort();
}

test.each([
  ['concave', buildSpiral(1)],
  ['overshooting', buildSpiral(1.3)],
  ['twice-drawn clockwise', buildSpiral(-2)],
  ['self-crossing', fc.array(buildPosition(320), { minLength: 5, maxLength: 40, size: 'max' })],
])('the device and the server select the same assets with %s loops', async (_name, loops) => {
  let selectedCount = 0;
  await fc.assert(
    fc.asyncProperty(loops, async (loop) => {
      const serverReferences = await selectReferences(loop, 'server');
      selectedCount += serverReferences.length;
      expect(await selectReferences(loop, 'device')).toEqual(serverReferences);
    }),
    { seed: SEED + 1, numRuns: 40 },
  );
  expect(selectedCount).toBeGreaterThan(10_000);
});

test('the server selects 2,000 assets of an uncached area', async () => {
  expect(await selectReferences(buildSquare(400), 'server')).toHaveLength(2000);
});

test('the server refuses 2,001 assets of an uncached area', async () => {
  await expect(selectReferences(buildSquare(1100), 'server')).rejects.toThrow(SelectionLimitError);
});
