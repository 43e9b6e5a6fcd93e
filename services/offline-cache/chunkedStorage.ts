import type { KeyValueStore } from '@/services/dependencies';

/** Android cannot read an AsyncStorage entry above 2 MB, and a UTF-16 code unit takes up to 3 bytes there. */
const MAX_CHUNK_LENGTH = 600_000;

/** Ends every chunk but the last. JSON never ends with it. */
const CONTINUATION_MARK = '+';

/** The storage keys that a JSON text of the given length can occupy. */
export function listChunkKeys(key: string, length: number): string[] {
  const maxChunkCount = Math.floor(length / (MAX_CHUNK_LENGTH - 1)) + 1;
  return Array.from({ length: maxChunkCount }, (_, index) => buildChunkKey(key, index));
}

export async function readChunkedJson(storage: KeyValueStore, key: string): Promise<string | undefined> {
  let json = '';
  for (let index = 0; ; index++) {
    const chunk = await storage.getItem(buildChunkKey(key, index));
    if (chunk === null) {
      return undefined;
    }
    if (!chunk.endsWith(CONTINUATION_MARK)) {
      return json + chunk;
    }
    json += chunk.slice(0, -1);
  }
}

/** The first chunk is removed first and written last, so an interruption never mixes two values. */
export async function writeChunkedJson(storage: KeyValueStore, key: string, json: string): Promise<void> {
  const chunks = splitIntoChunks(json);
  if (chunks.length > 1) {
    await storage.removeItem(key);
  }
  for (let index = chunks.length - 1; index >= 0; index--) {
    await storage.setItem(buildChunkKey(key, index), chunks[index]);
  }
}

function buildChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}#${index}`;
}

function splitIntoChunks(json: string): string[] {
  if (json.length <= MAX_CHUNK_LENGTH) {
    return [json];
  }
  // Half of a surrogate pair does not survive conversion to UTF-8.
  const wouldSplitSurrogatePair = (json.codePointAt(MAX_CHUNK_LENGTH - 1) ?? 0) > 0xffff;
  const length = wouldSplitSurrogatePair ? MAX_CHUNK_LENGTH - 1 : MAX_CHUNK_LENGTH;
  return [json.slice(0, length) + CONTINUATION_MARK, ...splitIntoChunks(json.slice(length))];
}
