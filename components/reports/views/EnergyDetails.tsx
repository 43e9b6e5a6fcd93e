import { useRouter } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';

import { Banner } from '@/components/ui/Banner';
import { LinkList } from '@/components/ui/LinkList';
import { QueryContent } from '@/components/ui/QueryContent';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLookups } from '@/hooks/useLookups';
import { joinDetails } from '@/lib/format/text';
import { buildUnknownWattageRequest, describeEnergyBasis } from '@/lib/reports/energy';
import type { EnergyBasis, RunReportRequest } from '@/types/api';

import { usePagedReport } from '../data/usePagedReport';
import { PaginationBar } from './PaginationBar';

const UNKNOWN_PAGE_SIZE = 10;

export function EnergyBasisNote({ basis }: { basis: EnergyBasis }) {
  return <Banner title="Basis" message={describeEnergyBasis(basis, useLookups().organisation.currency)} />;
}

export function UnknownWattageSection({ request }: { request: RunReportRequest }) {
  const router = useRouter();
  const { query, pagination } = usePagedReport({
    ...buildUnknownWattageRequest(request),
    limit: UNKNOWN_PAGE_SIZE,
  });
  return (
    <Section title="Unknown wattage" gap="sm">
      <Text variant="caption" color="secondary">
        These lights are left out of the total. Open one to add its lantern and wattage.
      </Text>
      <QueryContent query={query}>
        {(result) => (
          <>
            <LinkList
              rows={result.rows.map(({ record_id, values }) => ({
                icon: CircleQuestionMark,
                tone: 'warning',
                title: String(values.reference),
                subtitle: joinDetails(String(values.type), String(values.street ?? '')),
                onPress: () => router.push(`/asset/${record_id}`),
              }))}
            />
            <PaginationBar result={result} pagination={pagination} />
          </>
        )}
      </QueryContent>
    </Section>
  );
}
