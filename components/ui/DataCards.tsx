import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/design/tokens';

import { Card } from './Card';
import { Chip } from './Chip';
import { type DataColumn, type DataRow, type DataTableProps, getNextSort } from './dataTableModel';
import { DetailGrid } from './DetailGrid';
import { Icon } from './Icon';
import { OptionDialog } from './OptionDialog';
import { Pill } from './Pill';
import { Row } from './Row';
import { Text } from './Text';

/** The longest label or value that fits a third of a card. */
const MAX_NARROW_CHARACTERS = 14;

/** The phone layout of DataTable. It has no header row, so put a SortChip above it. */
export function DataCards({ columns, rows, titleColumnCount = 1 }: DataTableProps) {
  const hasLongValues = rows.some((row) =>
    row.cells.slice(titleColumnCount).some((cell) => cell.text.length > MAX_NARROW_CHARACTERS),
  );
  const columnCount = hasLongValues || columns.length - titleColumnCount < 3 ? 2 : 3;
  return (
    <View style={styles.list}>
      {rows.map((row, index) => (
        <DataCard
          key={index}
          row={row}
          columns={columns}
          titleColumnCount={titleColumnCount}
          columnCount={columnCount}
        />
      ))}
    </View>
  );
}

interface DataCardProps {
  row: DataRow;
  columns: DataColumn[];
  titleColumnCount: number;
  columnCount: number;
}

function DataCard({ row, columns, titleColumnCount, columnCount }: DataCardProps) {
  const values = row.cells
    .map(({ text, tone }, index) => ({ label: columns[index].label, value: text, tone }))
    .filter(({ value }, index) => index >= titleColumnCount && value !== '');
  const details = values.filter(({ tone }) => !tone);
  return (
    <Card onPress={row.onPress}>
      <Row>
        <Text variant="bodyStrong" style={styles.title}>
          {row.title ?? (row.cells[0].text || '–')}
        </Text>
        {values.map(({ value, tone }, index) => tone && <Pill key={index} label={value} tone={tone} />)}
        {row.onPress && <Icon icon={ChevronRight} size={18} color="tertiary" />}
      </Row>
      {details.length > 0 && <DetailGrid details={details} columnCount={columnCount} />}
    </Card>
  );
}

export function SortChip({ columns, sort, onSortChange }: Omit<DataTableProps, 'rows'>) {
  const [isOpen, setIsOpen] = useState(false);
  const sortedColumn = columns.find((column) => column.key === sort?.key);
  const directionIcon = sort?.descending ? ArrowDown : ArrowUp;
  return (
    <>
      <Chip
        label={sortedColumn?.label ?? 'Sort'}
        icon={sortedColumn ? directionIcon : ArrowUpDown}
        isHighlighted={sortedColumn !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title="Sort by"
          options={columns.map((column) => ({
            value: column,
            label: column.label,
            description: column === sortedColumn ? 'Choose again to reverse the order' : undefined,
          }))}
          value={sortedColumn}
          onSelect={(column) => onSortChange?.(getNextSort(column, sort))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm }, title: { flex: 1 } });
