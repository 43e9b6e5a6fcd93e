import { useRouter } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useShowOnMap } from '@/components/map/data/useShowOnMap';
import { EmbeddedMap } from '@/components/map/views/EmbeddedMap';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import type { AssetSummary } from '@/types/api';

const MIN_HEIGHT = 170;
const TABLET_HEIGHT_FRACTION = 0.27;

interface DetailMapProps {
  assets: readonly AssetSummary[];
  /** Whether a tap on a marker opens that asset's record. */
  opensAssets?: boolean;
}

/** The map of a detail screen, with a button that shows the same assets on the Map tab. */
export function DetailMap({ assets, opensAssets = true }: DetailMapProps) {
  const router = useRouter();
  const { isTablet } = useLayout();
  const tabletHeight = Math.round(useWindowDimensions().height * TABLET_HEIGHT_FRACTION);
  const { showAsset, showAssets } = useShowOnMap();
  const visibleIds = assets.filter(({ status }) => status !== 'removed').map(({ id }) => id);

  return (
    <View>
      <EmbeddedMap
        assets={assets}
        height={isTablet ? Math.max(tabletHeight, MIN_HEIGHT) : MIN_HEIGHT}
        onAssetPress={opensAssets ? (assetId) => router.push(`/asset/${assetId}`) : undefined}
      />
      {visibleIds.length > 0 && (
        <IconButton
          icon={Maximize2}
          label="Show on map"
          variant="floating"
          onPress={() => (visibleIds.length === 1 ? showAsset(visibleIds[0]) : showAssets(visibleIds))}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { position: 'absolute', top: spacing.sm, right: spacing.sm } });
