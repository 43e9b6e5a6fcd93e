import type { Point } from 'geojson';
import type { MapGeoJSONFeature, MapLibreMap, MapMouseEvent } from 'maplibre-gl';

import { sendToHost } from './bridge';
import { moveCamera } from './camera';
import { clusterLayerIds, markerLayerIds } from './style/markerLayers';

/** Half of a touch target, in points. */
const TAP_RADIUS = 24;
/** A finger cannot tell the nearest marker from one that is less than this much farther away, in points. */
const AMBIGUITY_DISTANCE = 7;
const CLUSTER_ZOOM_STEP = 2;

interface Hit {
  feature: MapGeoJSONFeature;
  distance: number;
}

function findHits(map: MapLibreMap, { point }: MapMouseEvent, layers: string[]): Hit[] {
  const features = map.queryRenderedFeatures(
    [
      [point.x - TAP_RADIUS, point.y - TAP_RADIUS],
      [point.x + TAP_RADIUS, point.y + TAP_RADIUS],
    ],
    { layers },
  );
  return features
    .map((feature) => {
      const [lng, lat] = (feature.geometry as Point).coordinates;
      return { feature, distance: map.project({ lat, lng }).dist(point) };
    })
    .filter(({ distance }) => distance <= TAP_RADIUS)
    .sort((first, second) => first.distance - second.distance);
}

/** Zooms into a tapped cluster, and reports any other tap with the assets that it could mean. */
export function handleTap(map: MapLibreMap, event: MapMouseEvent, isMovable: boolean): void {
  const position = { lat: event.lngLat.lat, lng: event.lngLat.lng };
  const markerHits = findHits(map, event, markerLayerIds);

  if (isMovable && markerHits.length === 0 && findHits(map, event, clusterLayerIds).length > 0) {
    moveCamera(map, { kind: 'centre', centre: position, zoom: map.getZoom() + CLUSTER_ZOOM_STEP }, true);
    return;
  }
  const assetIds = markerHits
    .filter(({ distance }) => distance < markerHits[0].distance + AMBIGUITY_DISTANCE)
    .map(({ feature }): string => feature.properties.assetId);
  sendToHost({ type: 'tapped', tap: { position, assetIds: [...new Set(assetIds)] } });
}
