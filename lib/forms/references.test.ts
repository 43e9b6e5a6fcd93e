import { suggestNextReference } from './references';

test.each([
  ['C-017', 'C-018'],
  ['099', '100'],
  ['C-9', 'C-10'],
  ['A12/04b', 'A12/05b'],
  ['12345678901234567890', '12345678901234567891'],
  ['Town Hall', ''],
  ['', ''],
])('the reference after "%s" is "%s"', (latestReference, expectedReference) => {
  expect(suggestNextReference(latestReference, new Set())).toBe(expectedReference);
});

test('a suggestion skips references that are taken', () => {
  expect(suggestNextReference('C-017', new Set(['c-018', 'c-019']))).toBe('C-020');
});
