import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { ScrollView } from 'react-native';

import { AssetOverview } from '@/components/assets/views/AssetOverview';
import { spacing } from '@/constants/design/tokens';
import { useLayout } from '@/hooks/useLayout';

import { MapPanel } from './MapPanel';

export function AssetPanel({ assetId, onClose }: { assetId: string; onClose: () => void }) {
  const { isTablet } = useLayout();
  const PanelScrollView = isTablet ? ScrollView : BottomSheetScrollView;
  return (
    <MapPanel contentKind="details" onClose={onClose}>
      <PanelScrollView
        key={assetId}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingTop: isTablet ? 0 : spacing.sm }}
      >
        <AssetOverview assetId={assetId} onClose={onClose} />
      </PanelScrollView>
    </MapPanel>
  );
}
