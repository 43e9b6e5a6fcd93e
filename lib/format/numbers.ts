const LOCALE = 'en-GB';

const numberFormat = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 6 });

/** 1234.5 gives "1,234.5". */
export function formatNumber(value: number, maxFractionDigits = 6): string {
  return numberFormat.format(Number(value.toFixed(maxFractionDigits)));
}

/** (1, "asset") gives "1 asset" and (2000, "asset") gives "2,000 assets". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** ("120.5", "GBP") gives "£120.50". */
export function formatMoney(amount: string | number, currency: string): string {
  return new Intl.NumberFormat(LOCALE, { style: 'currency', currency }).format(Number(amount));
}

export function formatWattage(watts: number): string {
  return `${formatNumber(watts)} W`;
}

/** "350 m" or "1.2 km". */
export function formatDistance(metres: number): string {
  const roundedMetres = Math.round(metres / 10) * 10;
  return roundedMetres < 1000 ? `${roundedMetres} m` : `${formatNumber(metres / 1000, 1)} km`;
}

/**
 * Reads a typed number with a decimal point or, as some keypads offer nothing else, a decimal comma.
 * Returns undefined for anything else, including "1,250", which could mean 1250 or 1.25.
 */
export function parseNumber(text: string): number | undefined {
  const trimmedText = text.trim();
  const isNumber = /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText);
  const isAmbiguous = /^-?[1-9]\d{0,2},\d{3}$/.test(trimmedText);
  return isNumber && !isAmbiguous ? Number(trimmedText.replace(',', '.')) : undefined;
}
