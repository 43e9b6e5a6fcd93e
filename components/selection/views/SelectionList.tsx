import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AssetRow } from '@/components/assets/views/AssetRow';
import { SectionHeader } from '@/components/ui/Section';
import { spacing } from '@/constants/design/tokens';
import { useMapStores } from '@/contexts/MapContext';
import { useLayout } from '@/hooks/useLayout';
import type { AssetSummary } from '@/types/api';

import { useAssetToggle } from '../data/useAssetToggle';
import { useFaultLabels } from '../data/useFaultLabels';
import { SelectionActions } from './SelectionActions';
import { SelectionSummary } from './SelectionSummary';

/** The content of the selection sheet: the summary, the actions, then a row to tick for each asset. */
export function SelectionList({ onAddArea }: { onAddArea: () => void }) {
  const { isTablet } = useLayout();
  const selection = useStore(useMapStores().selectionStore);
  const { listedAssets, selectedAssets, selectedIds, loops } = selection;
  const toggleAsset = useAssetToggle(selection.toggleAsset);
  const SheetScrollView = useBottomSheetScrollableCreator();
  // FlashList mounts and measures its first rows before anything is painted, which would delay the count.
  const showsRows = useDeferredValue(true, false);

  return (
    <FlashList
      data={showsRows ? listedAssets : []}
      extraData={selectedIds}
      keyExtractor={(asset) => asset.id}
      renderItem={({ item, index }) => (
        <SelectionRow
          assets={listedAssets}
          index={index}
          isChecked={selectedIds.has(item.id)}
          onPress={() => toggleAsset(item)}
        />
      )}
      renderScrollComponent={isTablet ? undefined : SheetScrollView}
      contentContainerStyle={isTablet ? styles.panelContent : styles.sheetContent}
      ListHeaderComponent={
        <View style={styles.header}>
          <SelectionSummary
            assets={selectedAssets}
            onAddArea={onAddArea}
            onClear={selection.clearSelection}
          />
          {selectedIds.size > 0 && <SelectionActions selectedIds={selectedIds} />}
          <SectionHeader title={loops.length > 1 ? 'In these areas' : 'In this area'} />
        </View>
      }
    />
  );
}

interface SelectionRowProps {
  assets: AssetSummary[];
  index: number;
  isChecked: boolean;
  onPress: () => void;
}

function SelectionRow({ assets, index, ...rowProps }: SelectionRowProps) {
  return <AssetRow asset={assets[index]} faultLabels={useFaultLabels(assets, index)} {...rowProps} />;
}

const styles = StyleSheet.create({
  panelContent: { paddingHorizontal: 20, paddingVertical: spacing.md },
  sheetContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.lg, paddingBottom: spacing.xs },
});
