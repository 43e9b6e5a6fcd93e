import { useQuery } from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/design/tokens';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useOfflineMapStore } from '@/contexts/OfflineMapContext';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import type { MapOverlay, MapTap } from '@/map-page/messages';
import type { MapController } from '@/services/map/mapController';

import { MapPage } from './MapPage';

const NO_OVERLAY: MapOverlay = {};

interface MapCanvasProps {
  controller: MapController;
  /** Memoise it: each new object is sent to the page. */
  overlay?: MapOverlay;
  isMovable?: boolean;
  /** The height of a system bar that covers the bottom of the map. */
  bottomInset?: number;
  onTap?: (tap: MapTap) => void;
}

/** The street map with whatever controller holds. It fills its parent. */
export function MapCanvas({
  controller,
  overlay = NO_OVERLAY,
  isMovable = true,
  bottomInset = 0,
  onTap,
}: MapCanvasProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { loadPage } = useDependencies().map;
  const page = useQuery({ queryKey: ['map-page'], queryFn: loadPage, staleTime: 'static', gcTime: Infinity });
  const offlineMapStore = useOfflineMapStore();
  const isArchiveReady = useStore(offlineMapStore, (state) => state.isReady);
  const archiveName = useStore(offlineMapStore, (state) => state.archiveName);
  const [terminationCount, setTerminationCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => controller.setOverlay(overlay), [controller, overlay]);

  function retryPage(): void {
    setHasFailed(false);
    void page.refetch();
  }

  if (hasFailed || page.isError) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.canvas]}>
        <EmptyState icon={MapIcon} tone="warning" title="The map could not be drawn">
          <Button label="Try again" variant="secondary" onPress={retryPage} />
        </EmptyState>
      </View>
    );
  }
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.canvas]}
      onLayout={({ nativeEvent }) => controller.predictViewport(nativeEvent.layout)}
    >
      {page.data !== undefined && isArchiveReady && (
        <MapPage
          key={`${scheme}/${archiveName}/${terminationCount}`}
          html={page.data}
          controller={controller}
          options={{ scheme, isMovable }}
          archiveName={archiveName}
          onTap={onTap}
          onFail={() => setHasFailed(true)}
          onTerminate={() => setTerminationCount(terminationCount + 1)}
        />
      )}
      <View style={[styles.attribution, { marginBottom: bottomInset }]}>
        <Text variant="small" color="secondary" maxFontSizeMultiplier={1.2}>
          © OpenStreetMap contributors
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: { backgroundColor: colors.map.land },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderTopLeftRadius: radii.sm,
    backgroundColor: colors.surface,
    opacity: 0.88,
    pointerEvents: 'none',
  },
}));
