import './page.css';

import { type MapLibreMap, prewarm, setWorkerUrl } from 'maplibre-gl';

import { colorsByScheme } from '@/constants/design/colors';

import { addHostListener, sendToHost } from './bridge';
import { moveCamera } from './camera';
import { createMap, markBusy } from './createMap';
import { createForeground } from './foreground';
import { createLoopRenderer } from './loopRenderer';
import { createMarkerRenderer } from './markerRenderer';
import type { HostMessage, PageOptions } from './messages';
import { createCellFeature, createFeatureSetter, createPositionFeature } from './sources';
import { sourceIds } from './style/constants';
import { handleTap } from './taps';
import { registerArchiveProtocol } from './tileArchive';

/** Defined by build/build-page.ts. */
declare const MAPLIBRE_WORKER_SOURCE: string;

type DrawingMessage = Exclude<HostMessage, { type: 'initialise' | 'archiveRange' }>;
type MessageHandler = (message: DrawingMessage) => void;

function createMessageHandler(map: MapLibreMap, { scheme, isMovable }: PageOptions): MessageHandler {
  const drawLoops = createLoopRenderer(map);
  const foreground = createForeground(map, colorsByScheme[scheme]);
  const setFeatures = createFeatureSetter(map, colorsByScheme[scheme]);
  const markerRenderer = createMarkerRenderer(map, setFeatures, foreground);
  map.on('click', (event) => handleTap(map, event, foreground.listMarkers(), isMovable));

  return (message) => {
    switch (message.type) {
      case 'moveCamera':
        moveCamera(map, message.target, true);
        break;
      case 'updateMarkers':
        markerRenderer.updateMarkers(message.upserted, message.removedIds);
        break;
      case 'setCells':
        setFeatures(sourceIds.cells, message.cells.map(createCellFeature));
        break;
      case 'setOverlay':
        markerRenderer.setOverlay(message.overlay);
        drawLoops(message.overlay.loops ?? []);
        setFeatures(sourceIds.pin, message.overlay.pin ? [createPositionFeature(message.overlay.pin)] : []);
        break;
      case 'setUserPosition':
        setFeatures(sourceIds.user, message.position ? [createPositionFeature(message.position)] : []);
        break;
    }
    // A message that changes nothing on the canvas causes no frame, so no "idle" follows it.
    if (!map.loaded()) {
      markBusy(map);
    }
  };
}

/** A camera can be fitted only to a container that has a size, and a WebView can load before its layout. */
function waitForLayout(): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfSized = () => {
      if (window.innerWidth > 0 && window.innerHeight > 0) {
        resolve();
      }
    };
    window.addEventListener('resize', resolveIfSized);
    resolveIfSized();
  });
}

let messageHandler: Promise<MessageHandler | void> | undefined;

addHostListener((message) => {
  if (message.type === 'initialise') {
    messageHandler = waitForLayout()
      .then(() => createMap(message.options, message.target))
      .then(
        (map) => createMessageHandler(map, message.options),
        (error) => sendToHost({ type: 'failed', reason: String(error) }),
      );
  } else if (message.type !== 'archiveRange') {
    void messageHandler?.then((handleMessage) => handleMessage?.(message));
  }
});

setWorkerUrl(URL.createObjectURL(new Blob([MAPLIBRE_WORKER_SOURCE], { type: 'text/javascript' })));
prewarm();
registerArchiveProtocol();
sendToHost({ type: 'ready' });
