import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useLookups } from '@/hooks/useLookups';
import { STORAGE_FAILURE_MESSAGE, useEnqueueWrite } from '@/hooks/useWriteQueue';
import {
  type AssetFormValues,
  convertCustomTexts,
  createAssetFormSchema,
  emptyAssetForm,
  type ParsedAssetForm,
  toAssetFormValues,
} from '@/lib/forms/assetForm';
import { buildCreateWrite, buildUpdateWrite } from '@/lib/forms/assetFormWrites';
import { toCustomTexts } from '@/lib/forms/customValues';
import type { Asset, AssetType } from '@/types/api';

import { useReferences } from './useReferences';

export type AssetFormControl = Control<AssetFormValues, unknown, ParsedAssetForm>;

export interface AssetForm {
  form: UseFormReturn<AssetFormValues, unknown, ParsedAssetForm>;
  assetType: AssetType | undefined;
  selectType: (assetType: AssetType) => void;
  /** Queues the write. Resolves to the asset's id, or to undefined after setting an error on the form. */
  saveAsset: (values: ParsedAssetForm) => Promise<string | undefined>;
  /** Keeps what neighbouring assets usually share, and never the position. */
  startNextAsset: () => void;
}

/** The form that edits storedAsset or, without one, adds an asset. */
export function useAssetForm(storedAsset: Asset | undefined): AssetForm {
  const { createId } = useDependencies();
  const { asset_types, getAssetType } = useLookups();
  const enqueueWrite = useEnqueueWrite();
  const { suggestReference, findAssetByReference } = useReferences();
  // The patch is relative to the asset as it was shown, not to a version that arrives while the form is open.
  const [initialAsset] = useState(storedAsset);
  const [defaultValues] = useState((): AssetFormValues => {
    if (initialAsset) {
      return toAssetFormValues(initialAsset, getAssetType(initialAsset.type_id));
    }
    const [{ id, fields }] = asset_types;
    return { ...emptyAssetForm, typeId: id, reference: suggestReference(id), custom: toCustomTexts(fields) };
  });
  const form = useForm<AssetFormValues, unknown, ParsedAssetForm>({
    defaultValues,
    resolver: (values, context, options) =>
      zodResolver(createAssetFormSchema(getAssetType(values.typeId)))(values, context, options),
  });
  const assetType = getAssetType(useWatch({ control: form.control, name: 'typeId' }));

  function selectType(nextType: AssetType): void {
    form.setValue('typeId', nextType.id);
    form.setValue('custom', convertCustomTexts(form.getValues('custom'), assetType, nextType));
    form.clearErrors(['typeId', 'custom']);
    if (!form.getFieldState('reference').isDirty) {
      form.resetField('reference', { defaultValue: suggestReference(nextType.id) });
    }
  }

  async function saveAsset(values: ParsedAssetForm): Promise<string | undefined> {
    const assetId = initialAsset?.id ?? createId();
    const holder =
      values.reference === initialAsset?.reference ? undefined : await findAssetByReference(values.reference);
    if (holder && holder.id !== assetId) {
      const message = `Another asset${holder.street && ` on ${holder.street}`} already has this reference.`;
      form.setError('reference', { message }, { shouldFocus: true });
      return undefined;
    }
    const write = initialAsset ? buildUpdateWrite(initialAsset, values) : buildCreateWrite(assetId, values);
    try {
      if (write) {
        await enqueueWrite(write);
      }
      return assetId;
    } catch {
      form.setError('root', { message: STORAGE_FAILURE_MESSAGE });
      return undefined;
    }
  }

  function startNextAsset(): void {
    const values = form.getValues();
    form.reset({
      ...values,
      position: null,
      reference: suggestReference(values.typeId, values.reference.trim()),
      location_description: '',
      components: values.components.map((component) => ({ ...component, id: createId() })),
    });
  }

  return { form, assetType, selectType, saveAsset, startNextAsset };
}
