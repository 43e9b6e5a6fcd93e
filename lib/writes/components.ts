import { addMonths, parseISO } from 'date-fns';

import { upsertById } from '@/lib/collections';
import { toIsoDate } from '@/lib/format/dates';
import type {
  AppliedComponentChange,
  Asset,
  Component,
  ComponentChange,
  ComponentCorrection,
  ComponentInput,
} from '@/types/api';

export function isLantern({ kind }: Pick<Component, 'kind'>): boolean {
  return /lantern/i.test(kind);
}

/** Whether component is installed and its guarantee ends after calendarDate. */
export function isUnderGuarantee(component: Component, calendarDate: string): boolean {
  return !component.removed_on && (component.guarantee_ends_on ?? '') > calendarDate;
}

export function buildComponent(assetId: string, input: ComponentInput): Component {
  const { id, installed_on, guarantee_months = 0 } = input;
  if (!id) {
    throw new Error(`a new component of asset ${assetId} has no id`);
  }
  return {
    id,
    asset_id: assetId,
    kind: input.kind.trim(),
    make: input.make?.trim() ?? '',
    wattage_w: input.wattage_w,
    supplier: input.supplier?.trim() ?? '',
    installed_on,
    guarantee_months,
    guarantee_ends_on:
      installed_on && guarantee_months > 0
        ? toIsoDate(addMonths(parseISO(installed_on), guarantee_months))
        : undefined,
  };
}

export function correctComponent(component: Component, correction: ComponentCorrection): Component {
  const { wattage_w = component.wattage_w, installed_on = component.installed_on } = correction;
  const correctedComponent = buildComponent(component.asset_id, {
    id: component.id,
    kind: correction.kind ?? component.kind,
    make: correction.make ?? component.make,
    supplier: correction.supplier ?? component.supplier,
    guarantee_months: correction.guarantee_months ?? component.guarantee_months,
    wattage_w: wattage_w ?? undefined,
    installed_on: installed_on ?? undefined,
  });
  return { ...correctedComponent, removed_on: component.removed_on };
}

/** The components that changes remove and install on calendarDate. */
export function resolveComponentChanges(
  asset: Pick<Asset, 'id' | 'components'>,
  changes: ComponentChange[],
  calendarDate: string,
): AppliedComponentChange[] {
  const findComponent = (id?: string) => asset.components.find((component) => component.id === id);
  return changes.map(({ removed_component_id, new_component }) => {
    const removedComponent = findComponent(removed_component_id);
    return {
      removed_component: removedComponent && {
        ...removedComponent,
        removed_on: removedComponent.removed_on ?? calendarDate,
      },
      new_component:
        new_component && (findComponent(new_component.id) ?? buildComponent(asset.id, new_component)),
    };
  });
}

/** Lists active components first, as the server does. */
export function applyComponentChanges(asset: Asset, changes: AppliedComponentChange[]): Asset {
  const changedComponents = changes.flatMap(({ removed_component, new_component }) =>
    [removed_component, new_component].filter((component) => component !== undefined),
  );
  const components = upsertById(asset.components, changedComponents);
  return {
    ...asset,
    components: [
      ...components.filter((component) => !component.removed_on),
      ...components.filter((component) => component.removed_on),
    ],
  };
}
