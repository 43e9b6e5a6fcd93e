import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWindowDimensions } from 'react-native';

import type { StatCardProps } from '@/components/ui/StatCard';
import { PAGE_MAX_WIDTH } from '@/constants/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useLookups } from '@/hooks/useLookups';
import { formatCount, formatMoney, formatNumber } from '@/lib/format/numbers';
import { formatPercentage } from '@/lib/reports/charts';
import type { PredefinedReportKey, ReportOverview } from '@/types/api';

import { StatGrid } from '../StatGrid';

const NO_VALUE = '–';

export function HeadlineFigures({ overview }: { overview: ReportOverview }) {
  const router = useRouter();
  const { organisation } = useLookups();
  const { isTablet } = useLayout();
  const tabletBasis = useWindowDimensions().width > PAGE_MAX_WIDTH ? '15%' : '30%';
  const linkReport = (key: PredefinedReportKey) => () => router.push(`/report/${key}`);

  const stats: StatCardProps[] = [
    {
      label: 'Lights working',
      ...describeShare(overview.working_light_count, overview.light_count, 'No lights yet'),
      icon: Lightbulb,
      tone: 'success',
      onPress: linkReport('inventory_by_type'),
    },
    {
      label: 'Open faults',
      value: formatNumber(overview.open_fault_count),
      hint: `${formatNumber(overview.open_cable_fault_count)} from cable faults`,
      icon: TriangleAlert,
      tone: 'danger',
      onPress: linkReport('faults_by_status'),
    },
    {
      label: 'Overdue tickets',
      value: formatNumber(overview.overdue_ticket_count),
      hint: 'Past their due time',
      icon: Clock,
      tone: 'warning',
      onPress: linkReport('overdue_tickets'),
    },
    {
      label: 'Average time to repair',
      value: formatDays(overview.average_repair_days),
      hint:
        overview.average_cable_repair_days === undefined
          ? 'Last 12 months'
          : `Cable: ${formatDays(overview.average_cable_repair_days)}`,
      icon: Timer,
    },
    {
      label: 'Repaired on time',
      ...describeShare(overview.repaired_on_time_count, overview.repaired_count, 'Last 12 months'),
      icon: CircleCheck,
    },
    {
      label: 'Guarantees recovered',
      value: formatMoney(overview.recovered_amount, organisation.currency),
      hint: 'To date',
      icon: ShieldCheck,
      tone: 'success',
      onPress: linkReport('guarantee_claims'),
    },
  ];
  return <StatGrid stats={stats} cardBasis={isTablet ? tabletBasis : '45%'} />;
}

function describeShare(
  part: number,
  whole: number,
  emptyHint: string,
): Pick<StatCardProps, 'value' | 'hint'> {
  return whole === 0
    ? { value: NO_VALUE, hint: emptyHint }
    : { value: formatPercentage(part, whole), hint: `${formatNumber(part)} of ${formatNumber(whole)}` };
}

function formatDays(dayCount: number | undefined): string {
  return dayCount === undefined ? NO_VALUE : formatCount(Number(dayCount.toFixed(1)), 'day');
}
