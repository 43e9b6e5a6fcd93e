/** Keeps the argument count of String.fromCharCode below the engine's limit. */
const CHUNK_SIZE = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_SIZE));
  }
  return btoa(binaryText);
}
