import './page.css';

import { type MapLibreMap, prewarm, setWorkerUrl } from 'maplibre-gl';

import { addHostListener, sendToHost } from './bridge';
import { moveCamera } from './camera';
import { createMap, markBusy } from './createMap';
import { createLoopRenderer } from './loopRenderer';
import { createMarkerRenderer } from './markerRenderer';
import type { HostMessage } from './messages';
import { drawCells, drawPosition } from './sources';
import { registerArchiveProtocol } from './tileArchive';

/** Defined by build/build-page.ts. */
declare const MAPLIBRE_WORKER_SOURCE: string;

type DrawingMessage = Exclude<HostMessage, { type: 'initialise' | 'archiveRange' }>;
type MessageHandler = (message: DrawingMessage) => void;

function createMessageHandler(map: MapLibreMap): MessageHandler {
  const markerRenderer = createMarkerRenderer(map);
  const drawLoops = createLoopRenderer(map);

  return (message) => {
    switch (message.type) {
      case 'moveCamera':
        moveCamera(map, message.target, true);
        break;
      case 'updateMarkers':
        markerRenderer.updateMarkers(message.upserted, message.removedIds);
        break;
      case 'setCells':
        drawCells(map, message.cells);
        break;
      case 'setOverlay':
        markerRenderer.setOverlay(message.overlay);
        drawLoops(message.overlay.loops ?? []);
        drawPosition(map, 'pin', message.overlay.pin);
        break;
      case 'setUserPosition':
        drawPosition(map, 'user', message.position);
        break;
    }
    markBusy(map);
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
      .then(createMessageHandler, (error) => sendToHost({ type: 'failed', reason: String(error) }));
  } else if (message.type !== 'archiveRange') {
    void messageHandler?.then((handleMessage) => handleMessage?.(message));
  }
});

setWorkerUrl(URL.createObjectURL(new Blob([MAPLIBRE_WORKER_SOURCE], { type: 'text/javascript' })));
prewarm();
registerArchiveProtocol();
sendToHost({ type: 'ready' });
