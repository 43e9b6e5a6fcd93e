import { SettingsScreen } from '@/components/settings/views/SettingsScreen';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function SettingsRoute() {
  return (
    <RequirePermission permission="manage_settings">
      <SettingsScreen />
    </RequirePermission>
  );
}
