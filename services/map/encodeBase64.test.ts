import { encodeBase64 } from './encodeBase64';

test('encodes a range that is longer than one chunk', () => {
  const bytes = Uint8Array.from({ length: 200_000 }, (_, index) => index % 251);
  expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
});
