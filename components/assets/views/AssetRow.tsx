import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { assetStatusLabels } from '@/constants/labels';
import { useLookups } from '@/hooks/useLookups';
import { joinDetails } from '@/lib/format/text';
import type { AssetSummary } from '@/types/api';

import { assetStatusAppearance } from './assetStatusAppearance';
import { getAssetTypeIcon } from './assetTypeIcon';

/** An asset's reference, type and street. Any ListRow prop overrides the default. */
export function AssetRow({ asset, ...rowProps }: { asset: AssetSummary } & Partial<ListRowProps>) {
  const assetType = useLookups().getAssetType(asset.type_id);
  const { tone, icon } = assetStatusAppearance[asset.status];
  const isOk = asset.status === 'ok';
  return (
    <ListRow
      title={asset.reference}
      subtitle={joinDetails(
        assetType?.name,
        asset.street,
        asset.location_description,
        !isOk && assetStatusLabels[asset.status],
      )}
      icon={isOk ? getAssetTypeIcon(assetType?.icon) : icon}
      tone={tone}
      {...rowProps}
    />
  );
}
