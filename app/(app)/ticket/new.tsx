import { useLocalSearchParams } from 'expo-router';

import { RequireConnection } from '@/components/shell/RequireConnection';
import { RequirePermission } from '@/components/shell/RequirePermission';
import { RaiseTicketsScreen } from '@/components/tickets/views/RaiseTicketsScreen';

export default function RaiseTicketsRoute() {
  const { assetIds, cableFaultId } = useLocalSearchParams<{ assetIds?: string; cableFaultId?: string }>();
  return (
    <RequirePermission permission="manage_tickets">
      <RequireConnection title="Raise tickets">
        <RaiseTicketsScreen assetIds={assetIds?.split(',')} cableFaultId={cableFaultId} />
      </RequireConnection>
    </RequirePermission>
  );
}
