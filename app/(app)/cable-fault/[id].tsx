import { useLocalSearchParams } from 'expo-router';

import { CableFaultDetailScreen } from '@/components/cable-faults/views/CableFaultDetailScreen';

export default function CableFaultDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CableFaultDetailScreen cableFaultId={id} hasBackButton />;
}
