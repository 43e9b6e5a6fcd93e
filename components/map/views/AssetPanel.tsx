import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { AssetOverview } from '@/components/assets/views/AssetOverview';
import { RegisterModalContext, useModalTracker } from '@/components/ui/useModalTracker';
import { spacing } from '@/constants/design/tokens';
import { useLayout } from '@/hooks/useLayout';

import { MapPanel } from './MapPanel';

/** After a rotation it changes between panel and sheet only once its dialogs have closed. */
export function AssetPanel({ assetId, onClose }: { assetId: string; onClose: () => void }) {
  const { isTablet } = useLayout();
  const { isModalOpen, registerModal } = useModalTracker();
  const [isSidePanel, setIsSidePanel] = useState(isTablet);
  if (isSidePanel !== isTablet && !isModalOpen) {
    setIsSidePanel(isTablet);
  }

  const PanelScrollView = isSidePanel ? ScrollView : BottomSheetScrollView;
  return (
    <MapPanel contentKind="details" isSidePanel={isSidePanel} onClose={onClose}>
      <PanelScrollView
        key={assetId}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingTop: isSidePanel ? 0 : spacing.sm }}
      >
        <RegisterModalContext value={registerModal}>
          <AssetOverview assetId={assetId} onClose={onClose} />
        </RegisterModalContext>
      </PanelScrollView>
    </MapPanel>
  );
}
