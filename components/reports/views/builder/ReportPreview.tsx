import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import { formatNumber } from '@/lib/format/numbers';
import { hasGroups } from '@/lib/reports/definition';
import type { ReportDefinition, RunReportRequest } from '@/types/api';

import { reportErrorMessages } from '../../data/reportErrorMessages';
import { useReportResult } from '../../data/useReportResult';
import { ReportCharts } from '../charts/ReportCharts';
import { ReportTable } from '../ReportTable';
import { ReportTotals } from '../ReportTotals';

export function ReportPreview({ definition }: { definition: ReportDefinition }) {
  const maxRowCount = useLayout().isTablet ? 12 : 3;
  const request: RunReportRequest = { definition, layout: definition.layout ?? 'groups' };
  const query = useReportResult(request);
  return (
    <QueryContent query={query} errorMessages={reportErrorMessages}>
      {(result) =>
        result.row_count === 0 ? (
          <EmptyState
            icon={SearchX}
            title="Nothing matches"
            message="Try another asset type or fewer filters."
          />
        ) : (
          <View
            aria-busy={query.isPlaceholderData}
            style={[styles.preview, query.isPlaceholderData && styles.loading]}
          >
            <ReportTotals result={result} />
            {hasGroups(request) && <ReportCharts request={request} />}
            <ReportTable result={{ ...result, rows: result.rows.slice(0, maxRowCount) }} />
            {result.row_count > maxRowCount && (
              <Text variant="caption" color="tertiary">
                {`The first ${maxRowCount} of ${formatNumber(result.row_count)} rows. Save the report to see them all.`}
              </Text>
            )}
          </View>
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({ preview: { gap: spacing.md }, loading: { opacity: 0.5 } });
