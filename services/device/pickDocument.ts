import { getDocumentAsync } from 'expo-document-picker';

import type { PickedDocument } from '@/services/dependencies';

// Every type is offered: file providers disagree on the MIME types of CSV, GeoJSON and PMTiles files.
export async function pickDocument(): Promise<PickedDocument | undefined> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  if (!assets) {
    return undefined;
  }
  const [{ uri, name, mimeType, size }] = assets;
  return { uri, name, mimeType: mimeType || 'application/octet-stream', sizeBytes: size };
}
