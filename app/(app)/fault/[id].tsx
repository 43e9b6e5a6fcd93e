import { useLocalSearchParams } from 'expo-router';

import { FaultDetailScreen, type FaultPrompt } from '@/components/faults/views/FaultDetailScreen';

export default function FaultDetailRoute() {
  const { id, prompt } = useLocalSearchParams<{ id: string; prompt?: FaultPrompt }>();
  return <FaultDetailScreen faultId={id} prompt={prompt} hasBackButton />;
}
