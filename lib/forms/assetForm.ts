import { z } from 'zod';

import { listActiveComponents } from '@/lib/assets/components';
import type { Asset, AssetSummary, AssetType, ComponentInput, FieldValues, Position } from '@/types/api';

import { createCustomValuesSchema, listVisibleFields, toCustomTexts } from './customValues';
import { createNameSchema, createTextSchema, MAX_DESCRIPTION_LENGTH } from './textSchemas';

export type Pillar = Pick<AssetSummary, 'id' | 'reference'>;

export interface PlacedPosition extends Position {
  source: 'gps' | 'map' | 'stored';
  accuracyMetres?: number;
}

export interface FormComponent extends ComponentInput {
  id: string;
  /** The stored component that this new one replaces. */
  replacedId?: string;
}

export interface AssetFormValues {
  typeId: string;
  position: PlacedPosition | null;
  reference: string;
  street: string;
  location_description: string;
  circuit: Pillar | null;
  custom: Record<string, string | undefined>;
  components: FormComponent[];
}

export interface ParsedAssetForm extends Omit<AssetFormValues, 'position' | 'custom'> {
  position: Position;
  custom: FieldValues;
}

export const emptyAssetForm: AssetFormValues = {
  typeId: '',
  position: null,
  reference: '',
  street: '',
  location_description: '',
  circuit: null,
  custom: {},
  components: [],
};

export function createAssetFormSchema(
  assetType: AssetType | undefined,
): z.ZodType<ParsedAssetForm, AssetFormValues> {
  return z.object({
    typeId: z.string().refine(() => assetType !== undefined, 'Choose a type.'),
    position: z
      .custom<PlacedPosition | null>()
      .refine((position) => position !== null, 'Use GPS or pick the position on the map.'),
    reference: createNameSchema('Enter a reference.'),
    street: createTextSchema(MAX_DESCRIPTION_LENGTH),
    location_description: createTextSchema(MAX_DESCRIPTION_LENGTH),
    circuit: z.custom<Pillar | null>(),
    custom: createCustomValuesSchema(listVisibleFields(assetType)),
    components: z.custom<FormComponent[]>(),
  });
}

export function toAssetFormValues(asset: Asset, assetType: AssetType | undefined): AssetFormValues {
  return {
    typeId: asset.type_id,
    position: { lat: asset.lat, lng: asset.lng, source: 'stored' },
    reference: asset.reference,
    street: asset.street,
    location_description: asset.location_description ?? '',
    circuit: asset.circuit_id
      ? { id: asset.circuit_id, reference: asset.circuit_reference ?? 'Feeder pillar' }
      : null,
    // Hidden fields are included, so that one that is shown again while the form is open is not cleared.
    custom: toCustomTexts(assetType?.fields ?? [], asset.custom),
    components: listActiveComponents(asset.components),
  };
}

/** Keeps the text of each field that nextType shares with previousType and for which it is still valid. */
export function convertCustomTexts(
  texts: AssetFormValues['custom'],
  previousType: AssetType | undefined,
  nextType: AssetType,
): AssetFormValues['custom'] {
  const entries = nextType.fields.map(({ key, kind, options }) => {
    const text = texts[key] ?? '';
    const isShared = previousType?.fields.some((field) => field.key === key && field.kind === kind);
    return [key, isShared && (kind !== 'choice' || options.includes(text)) ? text : ''];
  });
  return Object.fromEntries(entries);
}
