import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';

import { useIsOnline } from '@/hooks/useIsOnline';
import { type MapFilter, NO_FILTER } from '@/lib/selection/assetFilter';
import type { MapController } from '@/services/map/mapController';

import { useAssetMarkers } from '../data/useAssetMarkers';
import { MapNotice } from './MapNotice';

/** A shorter load changes no notice, which would otherwise flicker on every pan. */
const NOTICE_DELAY_MS = 500;

interface AssetMarkersProps {
  controller: MapController;
  filter?: MapFilter;
  /** For a small map, on which the markers are only context. */
  hidesNotices?: boolean;
  /** Shown when the view is loaded and holds no marker. */
  emptyNotice?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Puts the inventory on a map and says when it is incomplete. It alone renders again on each camera move. */
export function AssetMarkers({
  controller,
  filter = NO_FILTER,
  hidesNotices,
  emptyNotice,
  style,
}: AssetMarkersProps) {
  const { status, retry } = useAssetMarkers(controller, filter);
  const [noticeStatus] = useDebounce(status, NOTICE_DELAY_MS);
  const isViewEmpty = useStore(controller.store, (state) => !!state.viewport && !state.hasVisibleMarkers);
  const isOnline = useIsOnline();

  const notices: Record<typeof status, ReactNode> = {
    loading: status === 'loading' && <MapNotice message="Loading assets…" />,
    complete: isViewEmpty && status === 'complete' && emptyNotice,
    incomplete: (
      <MapNotice
        icon={CloudOff}
        tone="warning"
        message={
          isOnline
            ? 'Some assets here could not be loaded.'
            : 'Part of this area is not saved on this device.'
        }
        action={isOnline ? { label: 'Try again', onPress: retry } : undefined}
      />
    ),
  };

  return (
    <View testID="asset-markers" aria-busy={status === 'loading'} style={[styles.container, style]}>
      {!hidesNotices && notices[noticeStatus]}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', alignItems: 'center', pointerEvents: 'box-none' },
});
