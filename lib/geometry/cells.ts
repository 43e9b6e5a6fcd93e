import type { Bounds, Position } from '@/types/api';

import { type Point, projectPosition, unprojectPoint } from './mercator';

/** Assets are loaded and cached per cell, which is a Web Mercator tile of one of these zoom levels. */
export const SUMMARY_CELL_ZOOM = 14;
export const DETAIL_CELL_ZOOM = 16;

/** About 0.1 mm. */
const EDGE_INSET_DEGREES = 1e-9;

/** Identifies a cell within its zoom level: y * 2 ** zoom + x. */
export type CellId = number;

/** A rectangle of cells, with both ends included. */
export interface CellRange {
  zoom: number;
  min: Point;
  max: Point;
}

function getTile(position: Position, zoom: number): Point {
  const { x, y } = projectPosition(position);
  const tileCount = 2 ** zoom;
  const toIndex = (value: number) => Math.max(0, Math.min(tileCount - 1, Math.floor(value * tileCount)));
  return { x: toIndex(x), y: toIndex(y) };
}

export function getCellId(position: Position, zoom: number): CellId {
  const { x, y } = getTile(position, zoom);
  return y * 2 ** zoom + x;
}

export function getCellTile(cellId: CellId, zoom: number): Point {
  return { x: cellId % 2 ** zoom, y: Math.floor(cellId / 2 ** zoom) };
}

export function getCellRange({ west, south, east, north }: Bounds, zoom: number): CellRange {
  return {
    zoom,
    min: getTile({ lat: north, lng: west }, zoom),
    max: getTile({ lat: south, lng: east }, zoom),
  };
}

/** cellIds must not be empty. */
export function encloseCells(cellIds: CellId[], zoom: number): CellRange {
  const tiles = cellIds.map((cellId) => getCellTile(cellId, zoom));
  const columns = tiles.map((tile) => tile.x);
  const rows = tiles.map((tile) => tile.y);
  return {
    zoom,
    min: { x: Math.min(...columns), y: Math.min(...rows) },
    max: { x: Math.max(...columns), y: Math.max(...rows) },
  };
}

export function countCells({ min, max }: CellRange): number {
  return (max.x - min.x + 1) * (max.y - min.y + 1);
}

/** Check countCells first: a view of the world has millions of cells. */
export function listCellIds({ zoom, min, max }: CellRange): CellId[] {
  const cellIds: CellId[] = [];
  for (let y = min.y; y <= max.y; y++) {
    for (let x = min.x; x <= max.x; x++) {
      cellIds.push(y * 2 ** zoom + x);
    }
  }
  return cellIds;
}

export function containsCell({ zoom, min, max }: CellRange, cellId: CellId): boolean {
  const { x, y } = getCellTile(cellId, zoom);
  return x >= min.x && x <= max.x && y >= min.y && y <= max.y;
}

/** The edges are inset, so that getCellRange of the result is range again despite rounding. */
export function getRangeBounds({ zoom, min, max }: CellRange): Bounds {
  const tileCount = 2 ** zoom;
  const northWest = unprojectPoint({ x: min.x / tileCount, y: min.y / tileCount });
  const southEast = unprojectPoint({ x: (max.x + 1) / tileCount, y: (max.y + 1) / tileCount });
  return {
    west: northWest.lng + EDGE_INSET_DEGREES,
    south: southEast.lat + EDGE_INSET_DEGREES,
    east: southEast.lng - EDGE_INSET_DEGREES,
    north: northWest.lat - EDGE_INSET_DEGREES,
  };
}

/** Extends bounds to the edges of the summary cells that it touches. */
export function expandToCells(bounds: Bounds): Bounds {
  return getRangeBounds(getCellRange(bounds, SUMMARY_CELL_ZOOM));
}

/** The API's "W,S,E,N", rounded outwards so that it includes an asset on the very edge of a cell. */
export function formatBoundingBox(range: CellRange): string {
  const { west, south, east, north } = getRangeBounds(range);
  const margin = 1e-7;
  return [Math.max(-180, west - margin), south - margin, Math.min(180, east + margin), north + margin]
    .map((degrees) => degrees.toFixed(7))
    .join(',');
}
