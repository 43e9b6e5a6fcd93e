export const sourceIds = {
  streets: 'streets',
  /** Every marker, clustered. An update rebuilds the cluster index, so it is slow. */
  assets: 'assets',
  /** Focused, selected and just-changed markers, unclustered. An update is fast. */
  foreground: 'foreground',
  cells: 'cells',
  user: 'user',
  pin: 'pin',
} as const;

export type SourceId = keyof typeof sourceIds;

/** The families are declared in page.css. Without a glyphs URL, MapLibre draws text with CSS fonts. */
export const fonts = { regular: ['Inter Regular'], semibold: ['Inter SemiBold'] };

/** From this zoom, a marker shows its type's icon and its reference. */
export const DETAIL_ZOOM = 17.5;

export const MAX_ZOOM = 20;

/** A cluster's ring shows each status's share in this many steps, which bounds the number of images. */
export const RING_SEGMENT_COUNT = 12;
