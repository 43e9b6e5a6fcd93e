import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/ui/BrandMark';
import { brandColors } from '@/constants/design/colors';
import { radii, RAIL_WIDTH, spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { NavigationItem } from './NavigationItem';
import { useDestinations } from './useDestinations';
import { useTabNavigation } from './useTabNavigation';

export function NavigationRail() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { activeTabName, openTab } = useTabNavigation();
  const destinations = useDestinations();

  return (
    // The rail starts below the status bar, whose dark text would be unreadable on navy.
    <ScrollView
      showsVerticalScrollIndicator={false}
      alwaysBounceVertical={false}
      style={[
        styles.rail,
        { width: RAIL_WIDTH + insets.left, marginTop: insets.top },
        insets.top > 0 && styles.roundedRail,
      ]}
      contentContainerStyle={[
        styles.content,
        { paddingLeft: insets.left, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <BrandMark size={44} />
      <View role="tablist" style={styles.items}>
        {destinations.map((destination) => {
          const isActive = destination.tabName === activeTabName;
          return (
            <NavigationItem
              key={destination.tabName}
              destination={destination}
              isActive={isActive}
              iconColor={isActive ? brandColors.amber : brandColors.textSecondary}
              labelColor={isActive ? brandColors.text : brandColors.textSecondary}
              onPress={() => openTab(destination.href)}
              style={[
                styles.item,
                isActive && styles.activeItem,
                destination.tabName === 'sync' && styles.bottomItem,
              ]}
            />
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  rail: {
    flexGrow: 0,
    flexShrink: 0,
    borderRightWidth: scheme === 'dark' ? 1 : 0,
    borderRightColor: colors.sunken,
    backgroundColor: colors.rail,
  },
  roundedRail: { borderTopRightRadius: radii.lg },
  content: { flexGrow: 1, alignItems: 'center', gap: 20, paddingTop: 20 },
  items: { flexGrow: 1, gap: 6 },
  item: { width: RAIL_WIDTH - spacing.lg, borderRadius: radii.md },
  activeItem: { backgroundColor: brandColors.highlight },
  bottomItem: { marginTop: 'auto' },
}));
