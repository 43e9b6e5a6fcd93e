import { useLocalSearchParams } from 'expo-router';

import { ClaimDetailScreen } from '@/components/claims/views/ClaimDetailScreen';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function ClaimDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="read_claims">
      <ClaimDetailScreen claimId={id} hasBackButton />
    </RequirePermission>
  );
}
