import { useLocalSearchParams } from 'expo-router';

import { AssetTypeScreen } from '@/components/settings/views/AssetTypeScreen';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function AssetTypeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="manage_settings">
      <AssetTypeScreen id={id} />
    </RequirePermission>
  );
}
