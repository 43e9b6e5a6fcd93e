import { formatCount, formatNumber } from './numbers';

/** One or two plain words with an ending that takes "s". Type names are users' text, so others have no safe plural. */
const REGULAR_NAME_PATTERN = /^[A-Za-z][a-z]*( [a-z]+)?[bdeklmnprtw]$/;

/** "3 columns", "3 × CCTV box" or, without typeName, "3 assets". */
export function formatTypeCount(count: number, typeName = 'Asset'): string {
  return REGULAR_NAME_PATTERN.test(typeName)
    ? formatCount(count, typeName.toLowerCase())
    : `${formatNumber(count)} × ${typeName}`;
}
