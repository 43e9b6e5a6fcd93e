import { useRouter } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkList } from '@/components/ui/LinkList';
import { Pill } from '@/components/ui/Pill';
import { QueryContent } from '@/components/ui/QueryContent';
import { Section } from '@/components/ui/Section';
import { useLookups } from '@/hooks/useLookups';
import { formatCount } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import { subjectLabels } from '@/lib/reports/definition';
import type { ReportDefinition, ReportOverview } from '@/types/api';

import { useSavedReports } from '../../data/useSavedReports';
import { predefinedReports } from '../predefinedReports';

export function PredefinedReportList({ overview }: { overview: ReportOverview }) {
  const router = useRouter();
  return (
    <Section title="Standard reports" gap="sm">
      <LinkList
        rows={Object.entries(predefinedReports).map(([key, report]) => {
          const recordCount = report.countRecords(overview);
          return {
            title: report.title,
            subtitle: report.description,
            icon: report.icon,
            tone: 'primary',
            trailing: recordCount === 0 ? 'No data' : formatCount(recordCount, report.recordName),
            onPress: () => router.push(`/report/${key}`),
          };
        })}
      />
    </Section>
  );
}

export function SavedReportList() {
  const router = useRouter();
  const { getAssetType } = useLookups();

  function describeDefinition({ subject, type_id, filters = [] }: ReportDefinition): string {
    return joinDetails(
      subjectLabels[subject],
      type_id && getAssetType(type_id)?.name,
      filters.length > 0 && formatCount(filters.length, 'filter'),
    );
  }

  return (
    <Section title="Saved reports" gap="sm">
      <QueryContent query={useSavedReports()}>
        {(reports) =>
          reports.length === 0 ? (
            <Card>
              <EmptyState
                icon={ChartColumn}
                title="No saved reports"
                message="Use New report to answer your own questions, such as which assets had the most faults this year."
              />
            </Card>
          ) : (
            <LinkList
              rows={reports.map((report) => ({
                title: report.name,
                subtitle: describeDefinition(report.definition),
                icon: ChartColumn,
                trailing: report.unavailable_fields.length > 0 && (
                  <Pill label="Needs updating" tone="warning" />
                ),
                onPress: () => router.push(`/report/${report.id}`),
              }))}
            />
          )
        }
      </QueryContent>
    </Section>
  );
}
