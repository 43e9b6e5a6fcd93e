import { ReportsScreen } from '@/components/reports/views/overview/ReportsScreen';
import { ReportGuard } from '@/components/reports/views/ReportGuard';

export default function ReportsRoute() {
  return (
    <ReportGuard title="Reports" hasBackButton={false}>
      <ReportsScreen />
    </ReportGuard>
  );
}
