import type { Tone } from '@/constants/design/colors';

export interface DataColumn {
  key: string;
  label: string;
  isNumeric?: boolean;
}

export interface DataCell {
  /** Empty when there is no value. */
  text: string;
  /** Shows the text as a pill. */
  tone?: Tone;
}

export interface DataRow {
  /** One for each column. */
  cells: DataCell[];
  /** The heading of the row's card; the first cell by default. */
  title?: string;
  onPress?: () => void;
}

export interface DataSort {
  key: string;
  descending: boolean;
}

export interface DataTableProps {
  columns: DataColumn[];
  rows: DataRow[];
  /** The number of leading columns that a card's heading stands for. */
  titleColumnCount?: number;
  sort?: DataSort;
  /** Makes the table sortable. */
  onSortChange?: (sort: DataSort) => void;
}

/** A column sorts with its largest number or first word on top, and then reverses. */
export function getNextSort(column: DataColumn, sort: DataSort | undefined): DataSort {
  return { key: column.key, descending: sort?.key === column.key ? !sort.descending : !!column.isNumeric };
}
