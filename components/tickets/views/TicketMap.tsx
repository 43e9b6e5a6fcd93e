import { useRouter } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { StyleSheet, View } from 'react-native';

import { useShowOnMap } from '@/components/map/data/useShowOnMap';
import { EmbeddedMap } from '@/components/map/views/EmbeddedMap';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import type { Ticket } from '@/types/api';

const MAP_HEIGHTS = { phone: 180, tablet: 230 };

export function TicketMap({ ticket: { assets, asset_ids } }: { ticket: Ticket }) {
  const router = useRouter();
  const { isTablet } = useLayout();
  const { showAsset, showAssets } = useShowOnMap();
  return (
    <View>
      <EmbeddedMap
        assets={assets}
        height={isTablet ? MAP_HEIGHTS.tablet : MAP_HEIGHTS.phone}
        onAssetPress={(assetId) => router.push(`/asset/${assetId}`)}
      />
      <IconButton
        icon={Maximize2}
        label="Show on map"
        variant="floating"
        onPress={() => (asset_ids.length === 1 ? showAsset(asset_ids[0]) : showAssets(asset_ids))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { position: 'absolute', top: spacing.sm, right: spacing.sm } });
