import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useLookups } from '@/hooks/useLookups';
import { type BulkField, listBulkFields } from '@/lib/bulk/bulkFields';
import {
  type BulkFormValues,
  type BulkUpdate,
  createBulkFormSchema,
  emptyBulkForm,
} from '@/lib/bulk/bulkForm';
import type { AssetSummary, AssetType } from '@/types/api';

export interface BulkForm {
  form: UseFormReturn<BulkFormValues, unknown, BulkUpdate>;
  /** The fields of the asset types that the update can reach. */
  fields: BulkField[];
}

/** The form for an update of selectedAssets or, without them, of the assets that match a filter. */
export function useBulkForm(selectedAssets: AssetSummary[] | undefined): BulkForm {
  const { asset_types } = useLookups();

  function listFields(filterTypeId: string): BulkField[] {
    const isReachable = ({ id }: AssetType) =>
      selectedAssets
        ? selectedAssets.some(({ type_id }) => type_id === id)
        : filterTypeId === '' || filterTypeId === id;
    return listBulkFields(asset_types.filter(isReachable));
  }

  const form = useForm<BulkFormValues, unknown, BulkUpdate>({
    defaultValues: emptyBulkForm,
    resolver: (values, context, options) => {
      const schema = createBulkFormSchema(
        listFields(values.typeId),
        selectedAssets?.map(({ id }) => id),
      );
      return zodResolver(schema)(values, context, options);
    },
  });
  return { form, fields: listFields(useWatch({ control: form.control, name: 'typeId' })) };
}
