import { useEffect, useRef } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import type { HostMessage, MapTap, PageMessage, PageOptions } from '@/map-page/messages';
import { encodeBase64 } from '@/services/map/encodeBase64';
import type { MapController } from '@/services/map/mapController';
import type { MapSurfaceHandle } from '@/services/map/mapDependencies';

interface MapPageProps {
  html: string;
  controller: MapController;
  /** options and archiveName are fixed for the life of a page; change the key to apply new ones. */
  options: PageOptions;
  archiveName: string | undefined;
  onTap?: (tap: MapTap) => void;
  onFail: () => void;
  onTerminate: () => void;
}

/** One load of the map page: connects it to controller and answers its messages. */
export function MapPage({
  html,
  controller,
  options,
  archiveName,
  onTap,
  onFail,
  onTerminate,
}: MapPageProps) {
  const { Surface, archives } = useDependencies().map;
  const surfaceRef = useRef<MapSurfaceHandle>(null);
  useEffect(() => controller.disconnectPage, [controller]);

  function sendMessage(message: HostMessage): void {
    surfaceRef.current?.postMessage(JSON.stringify(message));
  }

  function handleMessage(json: string): void {
    const message: PageMessage = JSON.parse(json);
    switch (message.type) {
      case 'ready':
        controller.connectPage(sendMessage, options);
        break;
      case 'failed':
        console.warn(`map page failed to start: ${message.reason}`);
        onFail();
        break;
      case 'viewportChanged':
        controller.recordViewport(message.viewport);
        break;
      case 'tapped':
        onTap?.(message.tap);
        break;
      case 'readArchiveRange':
        void archives
          .readRange(archiveName, message.offset, message.length)
          .then(encodeBase64, () => undefined)
          .then((base64) => sendMessage({ type: 'archiveRange', requestId: message.requestId, base64 }));
        break;
    }
  }

  return <Surface ref={surfaceRef} html={html} onMessage={handleMessage} onTerminate={onTerminate} />;
}
