import { NewCableFaultScreen } from '@/components/cable-faults/views/NewCableFaultScreen';
import { RequireConnection } from '@/components/shell/RequireConnection';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function NewCableFaultRoute() {
  return (
    <RequirePermission permission="manage_cable_faults">
      <RequireConnection title="New cable fault">
        <NewCableFaultScreen />
      </RequireConnection>
    </RequirePermission>
  );
}
