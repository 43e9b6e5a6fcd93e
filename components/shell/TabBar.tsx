import { View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

import { NavigationItem } from './NavigationItem';
import { useDestinations } from './useDestinations';
import { useTabNavigation } from './useTabNavigation';

export function TabBar({ insets }: { insets: EdgeInsets }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { activeTabName, openTab } = useTabNavigation();
  const destinations = useDestinations().filter(({ isRailOnly }) => !isRailOnly);
  const highlightedTabName = destinations.some(({ tabName }) => tabName === activeTabName)
    ? activeTabName
    : 'more';

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {destinations.map((destination) => {
        const isActive = destination.tabName === highlightedTabName;
        const color = isActive ? colors.primary.text : colors.textTertiary;
        return (
          <NavigationItem
            key={destination.tabName}
            destination={destination}
            isActive={isActive}
            iconColor={color}
            labelColor={color}
            onPress={() => openTab(destination.href)}
            style={styles.item}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  item: { flex: 1 },
}));
