import { OrganisationFormScreen } from '@/components/settings/views/OrganisationFormScreen';
import { RequireConnection } from '@/components/shell/RequireConnection';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function EditOrganisationRoute() {
  return (
    <RequirePermission permission="manage_settings">
      <RequireConnection title="Edit organisation">
        <OrganisationFormScreen />
      </RequireConnection>
    </RequirePermission>
  );
}
