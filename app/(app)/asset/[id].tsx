import { useLocalSearchParams } from 'expo-router';

import { AssetDetailScreen } from '@/components/assets/views/AssetDetailScreen';

export default function AssetDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AssetDetailScreen assetId={id} />;
}
