import type { AssetTypeIconName } from '@/constants/assetTypeIcons';
import type { ColorScheme } from '@/constants/design/colors';
import type { Size } from '@/lib/geometry/mercator';
import type { AssetStatus, Bounds, Position } from '@/types/api';

/** A tuple, because up to 20,000 of them cross the WebView bridge as JSON. */
export type Marker = readonly [
  assetId: string,
  lng: number,
  lat: number,
  status: AssetStatus,
  icon: AssetTypeIconName,
  reference: string,
];

/** The assets of a grid cell, counted by the server when the view holds too many to load. */
export type CellMarker = readonly [
  lng: number,
  lat: number,
  assetCount: number,
  faultyCount: number,
  inWorkCount: number,
];

export interface Camera {
  centre: Position;
  zoom: number;
}

export interface Viewport extends Camera {
  bounds: Bounds;
  size: Size;
}

/** The edges of the map that controls, panels and sheets cover, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type CameraTarget = { padding?: MapPadding } & (
  | ({ kind: 'centre' } & Camera)
  | { kind: 'fit'; bounds: Bounds }
  /** Moves only if part of bounds is covered or out of view, and never zooms in. */
  | { kind: 'reveal'; bounds: Bounds }
);

export interface MeasuredPosition extends Position {
  accuracyMetres?: number;
}

/** What the map draws on top of the inventory. */
export interface MapOverlay {
  /** Drawn with a ring, at every zoom. */
  focusedMarkers?: Marker[];
  /** Drawn at every zoom. While it is defined, all other markers are dimmed. */
  selectedMarkers?: Marker[];
  loops?: Position[][];
  pin?: MeasuredPosition;
}

export interface PageOptions {
  scheme: ColorScheme;
  /** False for a map inside a scrolling page, which reports taps but leaves drags to the page. */
  isMovable: boolean;
}

export interface MapTap {
  position: Position;
  /** The assets that the tap could mean, nearest first. */
  assetIds: string[];
}

/** From the app to the page. "initialise" comes first and once. */
export type HostMessage =
  | { type: 'initialise'; options: PageOptions; target: CameraTarget }
  | { type: 'moveCamera'; target: CameraTarget }
  | { type: 'updateMarkers'; upserted: Marker[]; removedIds: string[] }
  | { type: 'setCells'; cells: CellMarker[] }
  | { type: 'setOverlay'; overlay: MapOverlay }
  | { type: 'setUserPosition'; position?: MeasuredPosition }
  /** base64 is absent when the range could not be read. */
  | { type: 'archiveRange'; requestId: number; base64?: string };

/** From the page to the app. */
export type PageMessage =
  | { type: 'ready' }
  | { type: 'failed'; reason: string }
  | { type: 'viewportChanged'; viewport: Viewport }
  | { type: 'tapped'; tap: MapTap }
  | { type: 'readArchiveRange'; requestId: number; offset: number; length: number };
