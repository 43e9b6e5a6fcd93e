import { useLocalSearchParams } from 'expo-router';

import { NewAssetScreen } from '@/components/asset-form/views/NewAssetScreen';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function NewAssetRoute() {
  const params = useLocalSearchParams<{ lat?: string; lng?: string }>();
  const centre = { lat: Number(params.lat), lng: Number(params.lng) };
  const isCentreValid = Math.abs(centre.lat) <= 85 && Math.abs(centre.lng) <= 180;

  return (
    <RequirePermission permission="edit_assets">
      <NewAssetScreen initialCentre={isCentreValid ? centre : undefined} />
    </RequirePermission>
  );
}
