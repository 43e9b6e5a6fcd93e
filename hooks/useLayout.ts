import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, TABLET_MIN_WIDTH, WIDE_MIN_WIDTH } from '@/constants/design/tokens';

interface Layout {
  /** A tablet has the navigation rail and side-by-side panes; a phone has the tab bar and bottom sheets. */
  isTablet: boolean;
  /** A wide window fits two columns of a page. In a narrower one, each pane is about as wide as a phone. */
  isWide: boolean;
  /** The factor by which the system's text size setting scales the app's text. */
  fontScale: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return {
    isTablet: width >= TABLET_MIN_WIDTH,
    isWide: width >= WIDE_MIN_WIDTH,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
  };
}
