import { searchAssets } from './searchAssets';

const assets = [
  ['70661', 'Camden High Street', 'corner of Parkway'],
  ['7066', 'Parkway'],
  ['LC-10', 'Yrjönkatu'],
  ['LC-9', 'Yrjönkatu', 'outside 41'],
  ['017', 'St Mark’s Road'],
].map(([reference, street, location_description], index) => ({
  reference,
  street,
  location_description,
  lat: index,
  lng: 0,
}));

test.each([
  ['parts in any order', '7066 hi CAMDEN', ['70661']],
  ["a street's own assets before a location that names it", 'parkway', ['7066', '70661']],
  ['an exact reference first', '7066', ['7066', '70661']],
  ['a street without its accents, with 9 before 10', 'yrjonkatu', ['LC-9', 'LC-10']],
  ['a reference without its punctuation', 'lc10', ['LC-10']],
  ['the location description', 'outside 41', ['LC-9']],
  ['abbreviations in both directions', 'saint marks rd', ['017']],
  ['nothing when one term is absent', 'parkway 999', []],
])('finds %s', (_, search, expectedReferences) => {
  expect(searchAssets(assets, search).items.map((asset) => asset.reference)).toEqual(expectedReferences);
});

test('a street result has the count and bounds of its assets', () => {
  expect(searchAssets(assets, 'yrj').streets).toEqual([
    { name: 'Yrjönkatu', asset_count: 2, bounds: { west: 0, south: 2, east: 0, north: 3 } },
  ]);
});

test('a search that needs the reference gives no street', () => {
  expect(searchAssets(assets, 'parkway 7066').streets).toEqual([]);
});
