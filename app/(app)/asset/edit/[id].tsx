import { useLocalSearchParams } from 'expo-router';

import { EditAssetScreen } from '@/components/asset-form/views/EditAssetScreen';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function EditAssetRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="edit_assets">
      <EditAssetScreen assetId={id} />
    </RequirePermission>
  );
}
