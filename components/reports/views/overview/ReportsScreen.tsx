import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/design/tokens';
import { useInvalidateTopics } from '@/hooks/useInvalidateTopics';

import { useReportOverview } from '../../data/useReportOverview';
import { HeadlineFigures } from './HeadlineFigures';
import { MonthlyFaultsChart } from './MonthlyFaultsChart';
import { PredefinedReportList, SavedReportList } from './ReportLists';

export function ReportsScreen() {
  const router = useRouter();
  const invalidateTopics = useInvalidateTopics();
  const query = useReportOverview();
  return (
    <Screen
      title="Reports"
      actions={<Button label="New report" icon={Plus} onPress={() => router.push('/report/new')} />}
      onRefresh={() => invalidateTopics('reports')}
    >
      <QueryContent query={query}>
        {(overview) => (
          <>
            {overview.asset_count > 0 && (
              <View style={styles.figures}>
                <HeadlineFigures overview={overview} />
                <MonthlyFaultsChart months={overview.monthly_faults} />
              </View>
            )}
            <View style={styles.lists}>
              <View style={styles.list}>
                <PredefinedReportList overview={overview} />
              </View>
              <View style={styles.list}>
                <SavedReportList />
              </View>
            </View>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.md },
  lists: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xl,
    paddingTop: spacing.xs,
  },
  list: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
});
