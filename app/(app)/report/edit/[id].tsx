import { useLocalSearchParams } from 'expo-router';

import { EditReportScreen } from '@/components/reports/views/builder/ReportBuilderScreen';
import { ReportGuard } from '@/components/reports/views/ReportGuard';

export default function EditReportRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ReportGuard title="Edit report">
      <EditReportScreen id={id} />
    </ReportGuard>
  );
}
