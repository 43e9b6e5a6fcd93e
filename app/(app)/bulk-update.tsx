import { useLocalSearchParams } from 'expo-router';

import { BulkUpdateScreen } from '@/components/bulk-update/views/BulkUpdateScreen';
import { RequireConnection } from '@/components/shell/RequireConnection';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function BulkUpdateRoute() {
  const { source } = useLocalSearchParams<{ source?: string }>();
  return (
    <RequirePermission permission="bulk_update_assets">
      <RequireConnection title="Bulk update">
        <BulkUpdateScreen usesSelection={source === 'selection'} />
      </RequireConnection>
    </RequirePermission>
  );
}
