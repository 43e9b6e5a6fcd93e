import { addProtocol } from 'maplibre-gl';
import { PMTiles, Protocol, type Source } from 'pmtiles';

import { addHostListener, sendToHost } from './bridge';

const ARCHIVE_KEY = 'host';

export const ARCHIVE_URL = `pmtiles://${ARCHIVE_KEY}`;

/** A WebView cannot fetch byte ranges of a local file, so the host reads them. */
function createHostSource(): Source {
  const resolversByRequestId = new Map<number, (base64: string | undefined) => void>();
  let nextRequestId = 0;

  addHostListener((message) => {
    if (message.type === 'archiveRange') {
      resolversByRequestId.get(message.requestId)?.(message.base64);
      resolversByRequestId.delete(message.requestId);
    }
  });

  return {
    getKey: () => ARCHIVE_KEY,
    async getBytes(offset, length) {
      const requestId = nextRequestId++;
      const base64 = await new Promise<string | undefined>((resolve) => {
        resolversByRequestId.set(requestId, resolve);
        sendToHost({ type: 'readArchiveRange', requestId, offset, length });
      });
      if (base64 === undefined) {
        throw new Error(`host could not read ${length} bytes at offset ${offset} of the tile archive`);
      }
      return { data: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer };
    },
  };
}

export function registerArchiveProtocol(): void {
  const protocol = new Protocol();
  protocol.add(new PMTiles(createHostSource()));
  addProtocol('pmtiles', protocol.tile);
}
