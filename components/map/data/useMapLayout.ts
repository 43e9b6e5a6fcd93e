import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_TARGET, spacing } from '@/constants/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import type { MapPadding } from '@/map-page/messages';

export const PANEL_WIDTH = 380;
const SEARCH_HEIGHT = 52;
/** Shows an asset's actions, key details and latest history, or all of a selection's actions. */
const SHEET_HEIGHT = 436;
const MAX_SHEET_FRACTION = 0.55;

interface MapLayout {
  isTablet: boolean;
  /** The search field's distance from the map's edges. */
  margins: { top: number; left: number; right: number };
  /** Where the side panel, the search results and the expanded sheet start. */
  panelTop: number;
  panelBottom: number;
  sheetHeight: number;
  paddingWithPanel: MapPadding;
  paddingWithoutPanel: MapPadding;
}

/** Where the Map screen's controls sit, and which part of the map they leave uncovered. */
export function useMapLayout(): MapLayout {
  const { isTablet } = useLayout();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  return useMemo(() => {
    const margins = {
      top: insets.top + spacing.lg,
      left: insets.left + spacing.lg,
      right: insets.right + spacing.lg,
    };
    const searchBottom = margins.top + SEARCH_HEIGHT;
    const sheetHeight = Math.min(SHEET_HEIGHT, Math.round(height * MAX_SHEET_FRACTION));
    const padding = { top: searchBottom, right: 0, bottom: 0, left: 0 };
    return {
      isTablet,
      margins,
      panelTop: searchBottom + spacing.md,
      panelBottom: insets.bottom + spacing.lg,
      sheetHeight,
      paddingWithPanel: isTablet
        ? { ...padding, left: margins.left + PANEL_WIDTH }
        : { ...padding, bottom: sheetHeight },
      paddingWithoutPanel: isTablet ? padding : { ...padding, top: searchBottom + MIN_TOUCH_TARGET },
    };
  }, [height, insets, isTablet]);
}
