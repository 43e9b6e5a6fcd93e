import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ExpandableList } from '@/components/ui/ExpandableList';
import { ListCard } from '@/components/ui/ListCard';
import { spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

interface DividedListProps<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactNode;
}

/** A card with the first of items, for rows whose text must not be cut short. */
export function DividedList<Item>({ items, renderItem }: DividedListProps<Item>) {
  const styles = useStyles();
  return (
    <ListCard>
      <ExpandableList
        items={[...items.entries()]}
        renderItem={([index, item]) => (
          <View key={index} style={[styles.row, index > 0 && styles.divider]}>
            {renderItem(item)}
          </View>
        )}
      />
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
