import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import { sumValues } from '@/lib/collections';

import { DataCards } from './DataCards';
import { type DataCell, type DataColumn, type DataTableProps, getNextSort } from './dataTableModel';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHARACTER_WIDTH = 7.5;
const MAX_COLUMN_CHARACTERS = 26;
const CELL_PADDING = 36;
const CHEVRON_WIDTH = 28;

/** One page of rows: a table on a tablet and cards on a phone. It does not scroll vertically. */
export function DataTable(props: DataTableProps) {
  return useLayout().isTablet ? <DataGrid {...props} /> : <DataCards {...props} />;
}

function DataGrid({ columns, rows, sort, onSortChange }: DataTableProps) {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const [frameWidth, setFrameWidth] = useState(Infinity);
  const widths = columns.map((column, index) => {
    const characterCount = countCharacters(
      column,
      rows.map((row) => row.cells[index]),
    );
    return characterCount * CHARACTER_WIDTH * fontScale + CELL_PADDING;
  });
  const cellStyles = columns.map((column, index): ViewStyle[] => [
    styles.cell,
    { width: widths[index], justifyContent: column.isNumeric ? 'flex-end' : 'flex-start' },
  ]);

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}>
      {sumValues(widths) > frameWidth && (
        <Row gap="xs" style={styles.scrollHint}>
          <Text variant="small" color="secondary">
            Swipe for more columns
          </Text>
          <Icon icon={ArrowRight} size={14} color="secondary" />
        </Row>
      )}
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.content}>
          <View style={[styles.row, styles.header]}>
            {columns.map((column, index) => {
              const isSorted = sort?.key === column.key;
              const label = (
                <Text variant="smallStrong" color={isSorted ? 'primary' : 'secondary'} style={styles.text}>
                  {column.label}
                </Text>
              );
              return onSortChange ? (
                <Touchable
                  key={column.key}
                  aria-label={`Sort by ${column.label}`}
                  onPress={() => onSortChange(getNextSort(column, sort))}
                  style={cellStyles[index]}
                >
                  {label}
                  {isSorted && (
                    <Icon icon={sort.descending ? ArrowDown : ArrowUp} size={14} color="primary" />
                  )}
                </Touchable>
              ) : (
                <View key={column.key} style={cellStyles[index]}>
                  {label}
                </View>
              );
            })}
            <View style={styles.chevron} />
          </View>
          {rows.map(({ cells, onPress }, rowIndex) => {
            const content = cells.map((cell, index) => (
              <View key={index} style={cellStyles[index]}>
                <CellContent cell={cell} isTitle={index === 0} />
              </View>
            ));
            return onPress ? (
              <Touchable key={rowIndex} onPress={onPress} style={[styles.row, styles.bodyRow]}>
                {content}
                <View style={styles.chevron}>
                  <Icon icon={ChevronRight} size={18} color="tertiary" />
                </View>
              </Touchable>
            ) : (
              <View key={rowIndex} style={[styles.row, styles.bodyRow]}>
                {content}
                <View style={styles.chevron} />
              </View>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

function CellContent({ cell, isTitle }: { cell: DataCell; isTitle: boolean }) {
  const styles = useStyles();
  if (cell.tone) {
    return <Pill label={cell.text} tone={cell.tone} />;
  }
  return (
    <Text
      variant={isTitle ? 'captionStrong' : 'caption'}
      color={cell.text ? 'default' : 'tertiary'}
      numberOfLines={3}
      style={styles.text}
    >
      {cell.text || '–'}
    </Text>
  );
}

// Flexbox sizes each row alone, so the rows line up only with widths that are decided in advance.
function countCharacters(column: DataColumn, cells: DataCell[]): number {
  return Math.min(
    MAX_COLUMN_CHARACTERS,
    Math.max(column.label.length, ...cells.map((cell) => cell.text.length)),
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  scrollHint: { justifyContent: 'flex-end', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  content: { flexGrow: 1 },
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', paddingLeft: spacing.sm },
  header: { backgroundColor: colors.sunken },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  text: { flexShrink: 1 },
  chevron: { width: CHEVRON_WIDTH, justifyContent: 'center' },
}));
