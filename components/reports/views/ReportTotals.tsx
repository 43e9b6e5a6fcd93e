import Banknote from 'lucide-react-native/icons/banknote';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import type { StatCardProps } from '@/components/ui/StatCard';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useLookups } from '@/hooks/useLookups';
import { listTotals } from '@/lib/reports/values';
import type { ReportResult } from '@/types/api';

import { StatGrid } from './StatGrid';

type Appearance = Required<Pick<StatCardProps, 'icon' | 'tone'>>;

const countAppearance: Appearance = { icon: Layers, tone: 'primary' };

const appearancesByKey: Record<string, Appearance | undefined> = {
  total_kwh: { icon: Zap, tone: 'primary' },
  total_wattage_w: { icon: Zap, tone: 'primary' },
  total_cost: { icon: Banknote, tone: 'success' },
  recovered_amount: { icon: Banknote, tone: 'success' },
  unknown_count: { icon: CircleQuestionMark, tone: 'warning' },
  faulty_count: { icon: TriangleAlert, tone: 'danger' },
  in_work_count: { icon: Wrench, tone: 'warning' },
  overdue_count: { icon: Clock, tone: 'danger' },
  average_overdue_days: { icon: Clock, tone: 'danger' },
  average_repair_days: { icon: Timer, tone: 'success' },
  unassigned_count: { icon: UserX, tone: 'warning' },
  outstanding_count: { icon: Hourglass, tone: 'warning' },
  return_visit_count: { icon: RotateCcw, tone: 'warning' },
};

/** A card for each total or, where they do not fit one line of a phone, one card led by the main total. */
export function ReportTotals({ result }: { result: ReportResult }) {
  const { isTablet } = useLayout();
  const stats = listTotals(result, useLookups().organisation).map(({ key, label, value }) => ({
    label,
    value,
    ...(appearancesByKey[key] ?? countAppearance),
  }));
  if (isTablet || stats.length === 2) {
    return <StatGrid stats={stats} cardBasis={stats.length === 4 ? 240 : 140} />;
  }

  const [mainStat, ...otherStats] = stats;
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={mainStat.icon} tone={mainStat.tone} />
        <View accessible style={styles.mainStat}>
          <Text variant="caption" color="secondary">
            {mainStat.label}
          </Text>
          <Text variant="title">{mainStat.value}</Text>
        </View>
      </Row>
      <Row wraps gap="md">
        {otherStats.map(({ label, value }) => (
          <View key={label} accessible style={styles.otherStat}>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
            <Text variant="bodyStrong">{value}</Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  mainStat: { flex: 1 },
  otherStat: { flexGrow: 1 },
});
