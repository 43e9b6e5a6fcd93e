import type { Point } from 'geojson';
import type { MapLibreMap, MapMouseEvent } from 'maplibre-gl';

import type { Position } from '@/types/api';

import { sendToHost } from './bridge';
import { moveCamera } from './camera';
import type { Marker } from './messages';
import { clusterLayerIds, markerLayerIds } from './style/markerLayers';

/** Half of a touch target, in points. */
const TAP_RADIUS = 24;
/** A finger cannot tell the nearest marker from one that is less than this much farther away, in points. */
const AMBIGUITY_DISTANCE = 7;
const CLUSTER_ZOOM_STEP = 2;

interface Target extends Position {
  /** Undefined for a cluster. */
  assetId?: string;
}

function queryTargets(map: MapLibreMap, { point }: MapMouseEvent): Target[] {
  const features = map.queryRenderedFeatures(
    [
      [point.x - TAP_RADIUS, point.y - TAP_RADIUS],
      [point.x + TAP_RADIUS, point.y + TAP_RADIUS],
    ],
    { layers: [...markerLayerIds, ...clusterLayerIds].filter((layerId) => map.getLayer(layerId)) },
  );
  return features.map(({ geometry, properties }) => {
    const [lng, lat] = (geometry as Point).coordinates;
    return { lat, lng, assetId: properties.assetId };
  });
}

/** Zooms into a tapped cluster, and reports any other tap with the assets that it could mean. */
export function handleTap(
  map: MapLibreMap,
  event: MapMouseEvent,
  foregroundMarkers: Marker[],
  isMovable: boolean,
): void {
  const position = { lat: event.lngLat.lat, lng: event.lngLat.lng };
  const hits = queryTargets(map, event)
    .concat(foregroundMarkers.map(([assetId, lng, lat]) => ({ lat, lng, assetId })))
    .map((target) => ({ assetId: target.assetId, distance: map.project(target).dist(event.point) }))
    .filter(({ distance }) => distance <= TAP_RADIUS)
    .sort((first, second) => first.distance - second.distance);
  const markerHits = hits.filter(({ assetId }) => assetId !== undefined);

  if (isMovable && markerHits.length === 0 && hits.length > 0) {
    moveCamera(map, { kind: 'centre', centre: position, zoom: map.getZoom() + CLUSTER_ZOOM_STEP }, true);
    return;
  }
  const assetIds = markerHits
    .filter(({ distance }) => distance < markerHits[0].distance + AMBIGUITY_DISTANCE)
    .flatMap(({ assetId }) => assetId ?? []);
  sendToHost({ type: 'tapped', tap: { position, assetIds: [...new Set(assetIds)] } });
}
