import { ImportScreen } from '@/components/import/views/ImportScreen';
import { RequireConnection } from '@/components/shell/RequireConnection';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function ImportRoute() {
  return (
    <RequirePermission permission="import_assets">
      <RequireConnection title="Import assets">
        <ImportScreen />
      </RequireConnection>
    </RequirePermission>
  );
}
