import { useRouter } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { radii } from '@/constants/design/tokens';
import { usePermission } from '@/contexts/SessionContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useLookups } from '@/hooks/useLookups';

/** The first run of an organisation. The asset form lets an administrator add the first type on the way. */
export function EmptyMapCard({ onAddAsset }: { onAddAsset: (() => void) | undefined }) {
  const styles = useStyles();
  const router = useRouter();
  const hasTypes = useLookups().asset_types.length > 0;
  const canAddTypes = usePermission('manage_settings');
  const canImport = usePermission('import_assets');
  const canStart = onAddAsset !== undefined && (hasTypes || canAddTypes);
  const firstStep = hasTypes
    ? 'Place your first asset from your GPS position or with a tap on the map.'
    : 'Start with an asset type, such as Column, and place the first one, or bring in your spreadsheet.';

  return (
    <View style={styles.card}>
      <EmptyState
        icon={MapPinPlus}
        title={canStart ? 'No assets yet – add one or import' : 'No assets yet'}
        message={
          canStart ? firstStep : 'They will appear here once your administrator has set up the inventory.'
        }
      >
        {canStart && <Button label="Add an asset" icon={MapPinPlus} onPress={onAddAsset} />}
        {canStart && canImport && (
          <Button label="Import" icon={FileUp} variant="secondary" onPress={() => router.push('/import')} />
        )}
      </EmptyState>
    </View>
  );
}

const useStyles = createThemedStyles(({ floatingSurface }) => ({
  card: { ...floatingSurface, maxWidth: '100%', borderRadius: radii.lg },
}));
