import { indexById, pickDifferences } from '@/lib/collections';
import type { FieldWrite } from '@/lib/writes/fieldWrite';
import type { Asset, AssetPatch, ComponentChange, ComponentCorrection, ComponentInput } from '@/types/api';

import {
  type AssetFormValues,
  type FormComponent,
  type ParsedAssetForm,
  toAssetFormValues,
} from './assetForm';
import { pickChangedValues } from './customValues';

export function buildCreateWrite(id: string, form: ParsedAssetForm): FieldWrite<'create_asset'> {
  const { circuit_id, ...standardValues } = getStandardValues(form);
  return {
    kind: 'create_asset',
    payload: {
      ...standardValues,
      id,
      type_id: form.typeId,
      lat: form.position.lat,
      lng: form.position.lng,
      circuit_id: circuit_id ?? undefined,
      custom: pickChangedValues({}, form.custom),
      components: form.components.map(toComponentInput),
    },
  };
}

/**
 * Returns a patch of only what form changed in asset, so that other people's edits of other fields survive.
 * Returns undefined when nothing changed.
 */
export function buildUpdateWrite(
  asset: Asset,
  form: ParsedAssetForm,
): FieldWrite<'update_asset'> | undefined {
  const { lat, lng } = form.position;
  const storedValues = toAssetFormValues(asset, undefined);
  const custom = pickChangedValues(asset.custom, form.custom);
  const changes = listComponentChanges(storedValues.components, form.components);
  const corrections = listComponentCorrections(storedValues.components, form.components);
  const patch: AssetPatch = {
    ...pickDifferences(getStandardValues(storedValues), getStandardValues(form)),
    ...((lat !== asset.lat || lng !== asset.lng) && { lat, lng }),
    ...(!isEmpty(custom) && { custom }),
    ...(!isEmpty(changes) && { component_changes: changes }),
    ...(!isEmpty(corrections) && { component_corrections: corrections }),
  };
  return isEmpty(patch) ? undefined : { kind: 'update_asset', payload: { ...patch, asset_id: asset.id } };
}

function listComponentChanges(
  storedComponents: FormComponent[],
  components: FormComponent[],
): ComponentChange[] {
  const removals = storedComponents
    .filter(
      (stored) => !components.some(({ id, replacedId }) => stored.id === id || stored.id === replacedId),
    )
    .map(({ id }) => ({ removed_component_id: id }));
  const installations = components
    .filter(({ id }) => !storedComponents.some((stored) => stored.id === id))
    .map((component) => ({
      removed_component_id: component.replacedId,
      new_component: toComponentInput(component),
    }));
  return [...removals, ...installations];
}

function listComponentCorrections(
  storedComponents: FormComponent[],
  components: FormComponent[],
): ComponentCorrection[] {
  const storedById = indexById(storedComponents);
  return components.flatMap((component) => {
    const stored = storedById.get(component.id) ?? component;
    const differences = pickDifferences(getCorrectableValues(stored), getCorrectableValues(component));
    return isEmpty(differences) ? [] : [{ ...differences, id: component.id }];
  });
}

type StandardValues = Required<
  Pick<AssetPatch, 'reference' | 'street' | 'location_description' | 'circuit_id'>
>;

function getStandardValues({
  reference,
  street,
  location_description,
  circuit,
}: AssetFormValues | ParsedAssetForm): StandardValues {
  return { reference, street, location_description, circuit_id: circuit?.id ?? null };
}

function getCorrectableValues(component: FormComponent): Omit<ComponentCorrection, 'id'> {
  const { kind, make, supplier, guarantee_months, wattage_w = null, installed_on = null } = component;
  return { kind, make, supplier, guarantee_months, wattage_w, installed_on };
}

function toComponentInput({ replacedId, ...input }: FormComponent): ComponentInput {
  return input;
}

function isEmpty(collection: object): boolean {
  return Object.keys(collection).length === 0;
}
