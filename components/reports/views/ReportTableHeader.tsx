import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SortChip } from '@/components/ui/DataCards';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/Section';
import { useLayout } from '@/hooks/useLayout';
import { formatNumber } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import { hasGroups, subjectLabels } from '@/lib/reports/definition';
import type { ReportResult } from '@/types/api';

import type { ReportView } from '../data/useReportView';
import { listDataColumns } from './ReportTable';

/** Switches a grouped report between its summary and its records, and sorts the cards on a phone. */
export function ReportTableHeader({ result, view }: { result: ReportResult; view: ReportView }) {
  const { request, setLayout, setSort } = view;
  const recordsLabel = subjectLabels[result.subject];
  const sortChip = !useLayout().isTablet && (
    <SortChip columns={listDataColumns(result)} sort={request.sort} onSortChange={setSort} />
  );

  if (!hasGroups(request)) {
    return (
      <SectionHeader title={joinDetails(recordsLabel, formatNumber(result.row_count))} action={sortChip} />
    );
  }
  return (
    <Row wraps style={styles.header}>
      <Row>
        <Chip label="Summary" isSelected={request.layout === 'groups'} onPress={() => setLayout('groups')} />
        <Chip
          label={recordsLabel}
          count={Number(result.totals.count)}
          isSelected={request.layout === 'records'}
          onPress={() => setLayout('records')}
        />
      </Row>
      {sortChip}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'space-between' } });
