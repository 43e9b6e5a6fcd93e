import { useRouter } from 'expo-router';

import { DataTable } from '@/components/ui/DataTable';
import type { DataColumn, DataRow, DataTableProps } from '@/components/ui/dataTableModel';
import { useLookups } from '@/hooks/useLookups';
import { isNumericColumn } from '@/lib/reports/document';
import {
  formatGroupLabel,
  formatReportValue,
  getValueTone,
  listGroupColumns,
  listTableColumns,
} from '@/lib/reports/values';
import type { ReportResult, ReportRow } from '@/types/api';

import type { ReportGroup } from '../data/useReportView';

const recordRoutes = {
  assets: '/asset/[id]',
  components: '/asset/[id]',
  faults: '/fault/[id]',
  tickets: '/ticket/[id]',
  work: '/ticket/[id]',
  claims: '/claim/[id]',
} as const;

interface ReportTableProps extends Pick<DataTableProps, 'sort' | 'onSortChange'> {
  result: ReportResult;
  onOpenGroup?: (group: ReportGroup) => void;
}

export function listDataColumns(result: ReportResult): DataColumn[] {
  return listTableColumns(result).map((column) => ({ ...column, isNumeric: isNumericColumn(column) }));
}

export function ReportTable({ result, onOpenGroup, ...sortProps }: ReportTableProps) {
  const router = useRouter();
  const { organisation } = useLookups();
  const groupColumns = listGroupColumns(result);

  function toDataRow(row: ReportRow): DataRow {
    const cells = listTableColumns(result).map((column) => ({
      text: formatReportValue(row.values[column.key], column, organisation),
      tone: getValueTone(row.values[column.key], column),
    }));
    const { record_id: id, group_key: key = [] } = row;
    if (id) {
      return {
        cells,
        onPress: () => router.push({ pathname: recordRoutes[result.subject], params: { id } }),
      };
    }
    const label = formatGroupLabel(row, groupColumns, organisation);
    return { cells, title: label, onPress: onOpenGroup && (() => onOpenGroup({ key, label })) };
  }

  return (
    <DataTable
      columns={listDataColumns(result)}
      rows={result.rows.map(toDataRow)}
      titleColumnCount={Math.max(1, groupColumns.length)}
      {...sortProps}
    />
  );
}
