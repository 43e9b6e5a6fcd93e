import { getAssetTypeIcon } from '@/components/assets/views/assetTypeIcon';
import type { Option } from '@/components/ui/OptionDialog';
import type { AssetType } from '@/types/api';

export function toAssetTypeOptions(assetTypes: AssetType[]): Option<string>[] {
  return assetTypes.map(({ id, name, icon }) => ({ value: id, label: name, icon: getAssetTypeIcon(icon) }));
}
