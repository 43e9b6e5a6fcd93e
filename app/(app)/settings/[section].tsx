import { useLocalSearchParams } from 'expo-router';

import { SettingsSectionScreen } from '@/components/settings/views/SettingsScreen';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function SettingsSectionRoute() {
  const { section } = useLocalSearchParams<{ section: string }>();
  return (
    <RequirePermission permission="manage_settings">
      <SettingsSectionScreen name={section} />
    </RequirePermission>
  );
}
