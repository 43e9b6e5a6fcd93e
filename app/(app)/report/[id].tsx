import { useLocalSearchParams } from 'expo-router';

import { ReportByIdScreen } from '@/components/reports/views/ReportByIdScreen';
import { ReportGuard } from '@/components/reports/views/ReportGuard';

export default function ReportRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ReportGuard title="Report">
      <ReportByIdScreen key={id} id={id} />
    </ReportGuard>
  );
}
