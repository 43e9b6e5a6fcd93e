import { sumValues } from '@/lib/collections';
import { formatDate } from '@/lib/format/dates';
import { formatWattage } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import { isUnderGuarantee } from '@/lib/writes/components';
import type { Component } from '@/types/api';

export function listActiveComponents(components: Component[]): Component[] {
  return components.filter((component) => !component.removed_on);
}

/** The total wattage of the active components, or undefined when none has one. */
export function calculateLoad(components: Component[]): number | undefined {
  const wattages = listActiveComponents(components).flatMap((component) => component.wattage_w ?? []);
  return wattages.length > 0 ? sumValues(wattages) : undefined;
}

/** "LED lantern · 42 W". */
export function describeComponent({ kind, wattage_w }: Pick<Component, 'kind' | 'wattage_w'>): string {
  return joinDetails(kind, wattage_w !== undefined && formatWattage(wattage_w));
}

/** "Philips · 40 W". Empty when neither is known. */
export function formatComponentRating({ make, wattage_w }: Pick<Component, 'make' | 'wattage_w'>): string {
  return joinDetails(make, wattage_w !== undefined && formatWattage(wattage_w));
}

export function describeGuarantee(component: Component, today: string): string {
  if (!component.guarantee_ends_on) {
    return 'No guarantee recorded';
  }
  const endDate = formatDate(component.guarantee_ends_on);
  return isUnderGuarantee(component, today) ? `Guaranteed until ${endDate}` : `Guarantee ended ${endDate}`;
}
