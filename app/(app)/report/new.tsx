import { useLocalSearchParams } from 'expo-router';

import { NewReportScreen } from '@/components/reports/views/builder/ReportBuilderScreen';
import { ReportGuard } from '@/components/reports/views/ReportGuard';

export default function NewReportRoute() {
  const { copyOf } = useLocalSearchParams<{ copyOf?: string }>();
  return (
    <ReportGuard title="New report">
      <NewReportScreen copyOf={copyOf} />
    </ReportGuard>
  );
}
