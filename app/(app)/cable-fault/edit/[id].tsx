import { useLocalSearchParams } from 'expo-router';

import { EditCableFaultScreen } from '@/components/cable-faults/views/EditCableFaultScreen';
import { RequireConnection } from '@/components/shell/RequireConnection';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function EditCableFaultRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="manage_cable_faults">
      <RequireConnection title="Edit cable fault">
        <EditCableFaultScreen cableFaultId={id} />
      </RequireConnection>
    </RequirePermission>
  );
}
