import { SelectionEnergyScreen } from '@/components/reports/views/EnergyReportScreen';
import { ReportGuard } from '@/components/reports/views/ReportGuard';

export default function SelectionEnergyRoute() {
  return (
    <ReportGuard title="Energy report">
      <SelectionEnergyScreen />
    </ReportGuard>
  );
}
