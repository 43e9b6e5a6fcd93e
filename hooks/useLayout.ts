import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH, WIDE_MIN_WIDTH } from '@/constants/design/tokens';

interface Layout {
  /** A tablet has the navigation rail and side-by-side panes; a phone has the tab bar and bottom sheets. */
  isTablet: boolean;
  /** A wide window fits two columns of a page. In a narrower one, each pane is about as wide as a phone. */
  isWide: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { isTablet: width >= TABLET_MIN_WIDTH, isWide: width >= WIDE_MIN_WIDTH };
}
