import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { PANEL_WIDTH, useMapLayout } from '../data/useMapLayout';

/** Shows only the title, leaving the map free. */
const MINIMISED_SHEET_HEIGHT = 84;

interface MapPanelProps {
  /** A "list" fills the panel, and dragging it down minimises it, because closing it would lose the user's work. */
  contentKind: 'details' | 'list';
  isSidePanel: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A floating side panel on a tablet and a bottom sheet on a phone. It is open while it is mounted. */
export function MapPanel({ contentKind, isSidePanel, onClose, children }: MapPanelProps) {
  const styles = useStyles();
  const { margins, panelTop, panelBottom, sheetHeight } = useMapLayout();
  const isList = contentKind === 'list';
  const snapPoints = useMemo(
    () => (isList ? [MINIMISED_SHEET_HEIGHT, sheetHeight, '100%'] : [sheetHeight, '100%']),
    [isList, sheetHeight],
  );
  useHardwareBack(onClose);

  if (isSidePanel) {
    return (
      <View style={[styles.panelArea, { top: panelTop, bottom: panelBottom, left: margins.left }]}>
        <View style={[styles.panel, isList && styles.fullPanel]}>{children}</View>
      </View>
    );
  }
  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      enableDynamicSizing={false}
      enablePanDownToClose={!isList}
      handleComponent={SheetHandle}
      index={snapPoints.indexOf(sheetHeight)}
      snapPoints={snapPoints}
      topInset={panelTop}
      onClose={isList ? undefined : onClose}
    >
      {children}
    </BottomSheet>
  );
}

// The library's background and handle announce themselves as sliders that have no value.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().sheet]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  panelArea: { position: 'absolute', width: PANEL_WIDTH, pointerEvents: 'box-none' },
  panel: { ...floatingSurface, flexShrink: 1, overflow: 'hidden', borderRadius: radii.lg },
  fullPanel: { flex: 1 },
  sheet: { ...floatingSurface, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
}));
