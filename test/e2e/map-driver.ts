import { expect, type Locator, type Page } from '@playwright/test';

import { colorsByScheme } from '@/constants/design/colors';
import type { Viewport } from '@/map-page/messages';
import { buildLoopAround, projectToScreen } from '@/test/map/screenGeometry';
import type { AssetStatus, Position } from '@/types/api';

import { countPixelsOfColor, readPixels } from './pixels';

export { offsetPosition } from '@/test/map/screenGeometry';

/** The side of the square around a position in which a marker's colour is looked for. */
const SAMPLE_SIZE = 20;
/** Without a GPU, the first frame also compiles the shaders in software. */
const DRAW_TIMEOUT_MS = 120_000;

const statusColors = Object.values(colorsByScheme).flatMap((colors) => [
  { status: 'ok' as const, color: colors.success.fill },
  { status: 'in_work' as const, color: colors.warning.fill },
  { status: 'faulty' as const, color: colors.danger.fill },
]);

/** Screens beneath the top one stay mounted, hidden from assistive technology. */
function getMapFrame(page: Page): Locator {
  return page.locator('iframe[title="Map"]:visible:not([aria-hidden="true"] *)').last();
}

export async function getViewport(page: Page): Promise<Viewport> {
  const frame = getMapFrame(page).and(page.locator('[data-viewport]'));
  return JSON.parse((await frame.getAttribute('data-viewport'))!);
}

/** Waits until the visible map has loaded its assets, drawn them and stopped moving. */
export async function waitForMap(page: Page) {
  const idleMap = getMapFrame(page).contentFrame().locator('#map[aria-busy="false"]');
  await idleMap.waitFor({ timeout: DRAW_TIMEOUT_MS });
  const loadingMarkers = page.locator(
    '[data-testid="asset-markers"][aria-busy="true"]:not([aria-hidden="true"] *)',
  );
  await loadingMarkers.waitFor({ state: 'detached', timeout: DRAW_TIMEOUT_MS });
  await idleMap.waitFor({ timeout: DRAW_TIMEOUT_MS });
}

async function projectToPage(page: Page, positions: Position[]) {
  const viewport = await getViewport(page);
  const frameBox = (await getMapFrame(page).boundingBox())!;
  return positions
    .map((position) => projectToScreen(position, viewport))
    .map(({ x, y }) => ({ x: frameBox.x + x, y: frameBox.y + y }));
}

/** The status whose colour is on the screen at position, or undefined where no marker is drawn or it is dimmed. */
async function readMarkerStatus(page: Page, position: Position): Promise<AssetStatus | undefined> {
  const [{ x, y }] = await projectToPage(page, [position]);
  const clip = { x: x - SAMPLE_SIZE / 2, y: y - SAMPLE_SIZE / 2, width: SAMPLE_SIZE, height: SAMPLE_SIZE };
  const pixels = await readPixels(page, clip);

  const [mostFrequent] = statusColors
    .map(({ status, color }) => ({ status, count: countPixelsOfColor(pixels, color) }))
    .sort((first, second) => second.count - first.count);
  return mostFrequent.count > 0 ? mostFrequent.status : undefined;
}

export async function expectMarkerStatus(
  page: Page,
  position: Position,
  expectedStatus: AssetStatus | undefined,
) {
  await waitForMap(page);
  await expect.poll(() => readMarkerStatus(page, position)).toBe(expectedStatus);
}

export async function tapMap(page: Page, position: Position) {
  await waitForMap(page);
  const [{ x, y }] = await projectToPage(page, [position]);
  await page.mouse.click(x, y);
}

/** Waits for a marker to be drawn at the asset's position, then taps it. */
export async function tapMarker(page: Page, asset: Position) {
  await waitForMap(page);
  await expect.poll(() => readMarkerStatus(page, asset)).toBeDefined();
  await tapMap(page, asset);
}

/** Presses the pointer and drags it through positions, leaving it pressed. */
export async function dragThrough(page: Page, positions: Position[]) {
  const [start, ...points] = await projectToPage(page, positions);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of points) {
    await page.mouse.move(x, y);
  }
}

export async function startDrawing(page: Page) {
  await waitForMap(page);
  await page.getByRole('button', { name: 'Select area' }).click();
  await page.getByText('Draw a loop around').waitFor();
}

/** Presses Select area and draws a loop around assets. */
export async function selectAround(page: Page, assets: Position[], marginMetres?: number) {
  await startDrawing(page);
  await dragThrough(page, buildLoopAround(assets, marginMetres));
  await page.mouse.up();
}

async function moveMapWithKey(page: Page, key: string) {
  const canvas = getMapFrame(page).contentFrame().locator('canvas');
  const previousViewport = await getViewport(page);
  await canvas.press(key);
  await expect.poll(() => getViewport(page)).not.toEqual(previousViewport);
  await waitForMap(page);
  await canvas.blur();
}

/** Zooms in for a positive levelCount and out for a negative one. */
export async function zoomMap(page: Page, levelCount: number) {
  for (let level = 0; level < Math.abs(levelCount); level++) {
    await moveMapWithKey(page, levelCount > 0 ? '=' : '-');
  }
}

export function panMapSouth(page: Page) {
  return moveMapWithKey(page, 'ArrowDown');
}
