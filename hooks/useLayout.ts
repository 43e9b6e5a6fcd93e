import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '@/constants/design/tokens';

/** A tablet has the navigation rail and side-by-side panes; a phone has the tab bar and bottom sheets. */
export function useLayout(): { isTablet: boolean } {
  return { isTablet: useWindowDimensions().width >= TABLET_MIN_WIDTH };
}
