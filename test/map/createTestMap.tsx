import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { calculateCentre } from '@/lib/geometry/bounds';
import { calculateViewBounds } from '@/lib/geometry/mercator';
import type {
  Camera,
  CameraTarget,
  HostMessage,
  MapOverlay,
  Marker,
  PageMessage,
  Viewport,
} from '@/map-page/messages';
import type { MapDependencies, MapSurfaceProps } from '@/services/map/mapDependencies';

import { createTestArchives } from './createTestArchives';

const SIZE = { width: 800, height: 800 };
const FIT_ZOOM = 17;

/** What a map page has been told to draw. */
export interface TestMapPage {
  markers: Map<string, Marker>;
  overlay: MapOverlay;
  viewport?: Viewport;
  sendToHost: (message: PageMessage) => void;
  terminate: () => void;
}

/** In the order of mounting, so the last one is on the top screen. */
export const mountedPages: TestMapPage[] = [];

export function buildViewport({ centre, zoom }: Camera): Viewport {
  return { centre, zoom, size: SIZE, bounds: calculateViewBounds(centre, zoom, SIZE) };
}

function moveCamera(page: TestMapPage, target: CameraTarget) {
  if (target.kind === 'centre') {
    page.viewport = buildViewport(target);
    page.sendToHost({ type: 'viewportChanged', viewport: page.viewport });
  } else if (target.kind === 'fit') {
    moveCamera(page, { kind: 'centre', centre: calculateCentre(target.bounds), zoom: FIT_ZOOM });
  }
}

function applyMessage(page: TestMapPage, message: HostMessage) {
  if (message.type === 'initialise' || message.type === 'moveCamera') {
    moveCamera(page, message.target);
  } else if (message.type === 'updateMarkers') {
    message.removedIds.forEach((assetId) => page.markers.delete(assetId));
    message.upserted.forEach((marker) => page.markers.set(marker[0], marker));
  } else if (message.type === 'setOverlay') {
    page.overlay = message.overlay;
  }
}

function TestSurface({ onMessage, onTerminate, ref }: MapSurfaceProps) {
  const pageRef = useRef<TestMapPage>(undefined);
  const sendToHost = useEffectEvent((message: PageMessage) => onMessage(JSON.stringify(message)));
  const terminate = useEffectEvent(onTerminate);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (json) => applyMessage(pageRef.current!, JSON.parse(json)) }),
    [],
  );

  useEffect(() => {
    const page: TestMapPage = {
      markers: new Map(),
      overlay: {},
      sendToHost: (message) => sendToHost(message),
      terminate: () => terminate(),
    };
    pageRef.current = page;
    mountedPages.push(page);
    sendToHost({ type: 'ready' });
    return () => void mountedPages.splice(mountedPages.indexOf(page), 1);
  }, []);

  return <View testID="map" />;
}

/** A map that speaks the page's protocol and draws nothing. Tests use it through mapActions.ts. */
export function createTestMap(archives = createTestArchives()): MapDependencies {
  return { Surface: TestSurface, loadPage: async () => '', archives };
}
