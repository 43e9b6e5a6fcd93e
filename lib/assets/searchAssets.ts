import { groupBy } from '@/lib/collections';
import { calculateBounds } from '@/lib/geometry/bounds';
import type { AssetSummary, StreetMatch } from '@/types/api';

const MAX_ITEM_COUNT = 50;
const MAX_STREET_COUNT = 8;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const baseLetters: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss' };

const abbreviations: [string, string][] = [
  ['avenue', 'ave'],
  ['boulevard', 'blvd'],
  ['court', 'ct'],
  ['drive', 'dr'],
  ['gardens', 'gdns'],
  ['lane', 'ln'],
  ['place', 'pl'],
  ['road', 'rd'],
  ['saint', 'st'],
  ['square', 'sq'],
  ['street', 'st'],
];
const equivalentWords = new Map([
  ...abbreviations,
  ...abbreviations.map(([word, short]) => [short, word] as const),
]);

export interface AssetSearchResult {
  items: AssetSummary[];
  streets: StreetMatch[];
}

/** Matches assets whose reference, street and location contain every term of search, as the server does. */
export function createAssetMatcher(search: string): (asset: AssetSummary) => boolean {
  const terms = splitTerms(search);
  return ({ reference, street, location_description = '' }) =>
    containsTerms(`${reference} ${street} ${location_description}`, terms);
}

/** The best matches, an exact reference first, and the streets whose name alone matches. */
export function searchAssets(assets: readonly AssetSummary[], search: string): AssetSearchResult {
  const terms = splitTerms(search);
  const matches = assets.filter(createAssetMatcher(search));
  const items = matches
    .map((asset) => ({ asset, sortKey: buildSortKey(asset, terms) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .slice(0, MAX_ITEM_COUNT)
    .map(({ asset }) => asset);
  const streets = [...groupBy(matches, (asset) => normaliseText(asset.street)).values()]
    .filter(([{ street }]) => street !== '' && containsTerms(street, terms))
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_STREET_COUNT)
    .map((group) => ({ name: group[0].street, asset_count: group.length, bounds: calculateBounds(group) }));
  return { items, streets };
}

function normaliseText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u2010-\u2019'.,/#-]/g, '')
    .toLowerCase()
    .replace(/[øłđıß]/g, (letter) => baseLetters[letter]);
}

function splitTerms(search: string): string[] {
  return search
    .split(/[\s,]+/)
    .map(normaliseText)
    .filter(Boolean);
}

function containsTerms(text: string, terms: string[]): boolean {
  const words = ` ${normaliseText(text)} `;
  return terms.every(
    (term) => words.includes(term) || words.includes(` ${equivalentWords.get(term) ?? term} `),
  );
}

/** Orders by relevance, then by street. Within a street, the length of the reference puts 9 before 10. */
function buildSortKey({ reference, street }: AssetSummary, terms: string[]): string {
  const compactReference = splitTerms(reference).join('');
  const rank = [
    compactReference === terms.join(''),
    compactReference.startsWith(terms.join('')),
    containsTerms(`${reference} ${street}`, terms),
    true,
  ].indexOf(true);
  return [rank, street, String(reference.length).padStart(3, '0'), reference].join('\n');
}
