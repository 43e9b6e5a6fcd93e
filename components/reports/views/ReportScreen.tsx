import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/design/tokens';
import { useInvalidateTopics } from '@/hooks/useInvalidateTopics';
import { useLayout } from '@/hooks/useLayout';
import { useLookups } from '@/hooks/useLookups';
import { joinDetails } from '@/lib/format/text';
import { listCriteria } from '@/lib/reports/criteria';
import { hasGroups } from '@/lib/reports/definition';
import type { RunReportRequest } from '@/types/api';

import type { DocumentOptions } from '../data/loadReportDocument';
import { reportErrorMessages } from '../data/reportErrorMessages';
import { usePagedReport } from '../data/usePagedReport';
import { useReportActions } from '../data/useReportActions';
import { useReportView } from '../data/useReportView';
import { ReportCharts } from './charts/ReportCharts';
import { EnergyBasisNote, UnknownWattageSection } from './EnergyDetails';
import { PaginationBar } from './PaginationBar';
import { ReportActionButtons } from './ReportActionButtons';
import { ReportTable } from './ReportTable';
import { ReportTableHeader } from './ReportTableHeader';
import { ReportTotals } from './ReportTotals';

interface ReportScreenProps {
  title: string;
  /** The subtitle while no period or filter limits the report. */
  description: string;
  request: RunReportRequest;
  /** Period and filter controls. */
  controls?: ReactNode;
  emptyMessage: string;
  documentOptions?: DocumentOptions;
}

/** Any report: totals, charts, a paged table, and its exports. */
export function ReportScreen({
  title,
  description,
  controls,
  emptyMessage,
  documentOptions,
  ...props
}: ReportScreenProps) {
  const { isTablet } = useLayout();
  const lookups = useLookups();
  const invalidateTopics = useInvalidateTopics();
  const view = useReportView(props.request);
  const { request, group } = view;
  const { query, pagination } = usePagedReport(request);
  const actions = useReportActions(request, {
    ...documentOptions,
    title: joinDetails(documentOptions?.title ?? title, group?.label),
  });
  const scrollRef = useRef<ScrollView>(null);
  const tableOffset = useRef(0);

  const criteria = query.data ? listCriteria(request, query.data, lookups) : [];
  const rowCount = query.data?.row_count ?? 0;
  const buttons = rowCount > 0 ? <ReportActionButtons actions={actions} rowCount={rowCount} /> : undefined;
  const loadingStyle = query.isPlaceholderData && styles.loading;

  return (
    <Screen
      // A group opens at the top.
      key={group?.label}
      title={group?.label ?? title}
      subtitle={joinDetails(group && title, ...criteria) || description}
      hasBackButton
      onBack={group && view.closeGroup}
      actions={isTablet ? buttons : undefined}
      footer={isTablet ? undefined : buttons}
      onRefresh={() => invalidateTopics('reports')}
      scrollRef={scrollRef}
    >
      {!group && controls}
      <QueryContent query={query} errorMessages={reportErrorMessages}>
        {(result) =>
          result.row_count === 0 ? (
            <EmptyState icon={ChartNoAxesColumn} title="No data" message={emptyMessage} />
          ) : (
            <>
              <View aria-busy={query.isPlaceholderData} style={[styles.summary, loadingStyle]}>
                <ReportTotals result={result} />
                {hasGroups(request) && <ReportCharts request={request} />}
                {result.energy_basis && <EnergyBasisNote basis={result.energy_basis} />}
              </View>
              <View
                onLayout={(event) => (tableOffset.current = event.nativeEvent.layout.y)}
                style={[styles.table, loadingStyle]}
              >
                <ReportTableHeader result={result} view={view} />
                <ReportTable
                  result={result}
                  sort={request.sort}
                  onSortChange={view.setSort}
                  onOpenGroup={view.openGroup}
                />
                <PaginationBar
                  result={result}
                  pagination={pagination}
                  onPageChange={() =>
                    scrollRef.current?.scrollTo({ y: tableOffset.current, animated: false })
                  }
                />
              </View>
              {result.layout === 'groups' && Number(result.totals.unknown_count) > 0 && (
                <UnknownWattageSection request={request} />
              )}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  table: { gap: spacing.xs },
  loading: { opacity: 0.5, pointerEvents: 'none' },
});
