export const sourceIds = {
  streets: 'streets',
  /** Every marker, clustered. An update rebuilds the cluster index, so it is slow. */
  assets: 'assets',
  /** The selected markers, unclustered. */
  selection: 'selection',
  cells: 'cells',
  user: 'user',
  pin: 'pin',
} as const;

export type PointSourceId = Exclude<keyof typeof sourceIds, 'streets'>;

/** The families are declared in page.css. Without a glyphs URL, MapLibre draws text with CSS fonts. */
export const fonts = { regular: ['Inter Regular'], semibold: ['Inter SemiBold'] };

/** From this zoom, a marker shows its type's icon and its reference. */
export const DETAIL_ZOOM = 17.5;

export const MAX_ZOOM = 20;

/** The marker of an OK asset just below DETAIL_ZOOM, in points. */
export const DOT_RADIUS = 5;
export const DOT_STROKE_WIDTH = 1.25;

/** A cluster's ring shows each status's share in this many steps, which bounds the number of images. */
export const RING_SEGMENT_COUNT = 12;
