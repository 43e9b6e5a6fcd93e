import { useFormState } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { standardFieldLabels } from '@/constants/labels';
import { listVisibleFields } from '@/lib/forms/customValues';
import type { AssetType } from '@/types/api';

import type { AssetFormControl } from '../data/useAssetForm';

/** Names the invalid inputs, which can be scrolled out of view, or explains a failed save. */
export function FormErrorBanner({
  control,
  assetType,
}: {
  control: AssetFormControl;
  assetType: AssetType | undefined;
}) {
  const { errors } = useFormState({ control });
  const invalidLabels = [
    ...(errors.typeId ? ['Type'] : []),
    ...(['position', 'reference', 'street', 'location_description'] as const)
      .filter((name) => errors[name])
      .map((name) => standardFieldLabels[name]),
    ...listVisibleFields(assetType)
      .filter(({ key }) => errors.custom?.[key])
      .map(({ label }) => label),
  ];
  const message =
    invalidLabels.length > 0 ? `Not saved yet. Check: ${invalidLabels.join(', ')}.` : errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}
