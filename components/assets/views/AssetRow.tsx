import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { assetStatusLabels } from '@/constants/labels';
import { useLookups } from '@/hooks/useLookups';
import { joinDetails } from '@/lib/format/text';
import type { AssetSummary } from '@/types/api';

import { assetStatusAppearance } from './assetStatusAppearance';
import { getAssetTypeIcon } from './assetTypeIcon';

interface AssetRowProps extends Partial<ListRowProps> {
  asset: AssetSummary;
  /** The asset's unresolved faults, which are shown in place of its location description and "Faulty". */
  faultLabels?: string[];
}

/** An asset's reference, type and street. Any ListRow prop overrides the default. */
export function AssetRow({ asset, faultLabels = [], ...rowProps }: AssetRowProps) {
  const assetType = useLookups().getAssetType(asset.type_id);
  const { tone, icon } = assetStatusAppearance[asset.status];
  const isOk = asset.status === 'ok';
  const showsStatus = asset.status === 'faulty' ? faultLabels.length === 0 : !isOk;
  return (
    <ListRow
      title={asset.reference}
      subtitle={joinDetails(
        assetType?.name,
        asset.street,
        faultLabels.join(', ') || asset.location_description,
        showsStatus && assetStatusLabels[asset.status],
      )}
      icon={isOk ? getAssetTypeIcon(assetType?.icon) : icon}
      tone={tone}
      {...rowProps}
    />
  );
}
