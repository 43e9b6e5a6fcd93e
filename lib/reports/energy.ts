import { formatCount, formatNumber } from '@/lib/format/numbers';
import type { EnergyBasis, RunReportRequest } from '@/types/api';

/** "32,074 kWh", or "23.6 kWh" for a small amount. */
export function formatEnergy(kwh: number): string {
  return `${formatNumber(kwh, kwh < 1000 ? 1 : 0)} kWh`;
}

export function describeEnergyBasis(basis: EnergyBasis, currency: string): string {
  const formula =
    `Lighting assets only: wattage fitted now × ${formatNumber(basis.annual_burning_hours)} burning hours a year` +
    ` × ${formatCount(basis.day_count, 'day')} ÷ 365.`;
  if (basis.price_per_kwh === undefined) {
    return `${formula} No price per kWh is set, so there is no cost.`;
  }
  const priceFormat = new Intl.NumberFormat('en-GB', {
    style: 'currency',
    currency,
    maximumFractionDigits: 4,
  });
  return `${formula} Cost at ${priceFormat.format(Number(basis.price_per_kwh))} per kWh.`;
}

/** The request for the lights that an energy report leaves out of its total. */
export function buildUnknownWattageRequest({ asset_ids }: RunReportRequest): RunReportRequest {
  return {
    predefined_key: 'energy_by_type',
    asset_ids,
    layout: 'records',
    filters: [{ field: 'wattage_w', operator: 'is_empty' }],
  };
}
