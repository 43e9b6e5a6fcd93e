import { usePeriod } from '../data/usePeriod';
import { EnergyReportScreen } from './EnergyReportScreen';
import { GuaranteeReportScreen } from './GuaranteeReportScreen';
import { ReportChips } from './PeriodControls';
import { predefinedReports } from './predefinedReports';
import { ReportScreen } from './ReportScreen';
import { SavedReportLoader } from './SavedReportLoader';
import { SavedReportScreen } from './SavedReportScreen';

/** id is the key of a predefined report or the id of a saved one. */
export function ReportByIdScreen({ id }: { id: string }) {
  switch (id) {
    case 'faults_by_status':
      return <FaultReportScreen />;
    case 'overdue_tickets':
      return <ReportScreen {...predefinedReports[id]} request={{ predefined_key: id, layout: 'records' }} />;
    case 'energy_by_type':
      return <EnergyReportScreen />;
    case 'guarantee_claims':
      return <GuaranteeReportScreen />;
    case 'inventory_by_type':
      return <ReportScreen {...predefinedReports[id]} request={{ predefined_key: id }} />;
    default:
      return (
        <SavedReportLoader id={id}>{(report) => <SavedReportScreen report={report} />}</SavedReportLoader>
      );
  }
}

function FaultReportScreen() {
  const period = usePeriod();
  return (
    <ReportScreen
      {...predefinedReports.faults_by_status}
      request={{ predefined_key: 'faults_by_status', ...period.range }}
      controls={<ReportChips period={period} />}
    />
  );
}
