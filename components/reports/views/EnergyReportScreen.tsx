import { useRouter } from 'expo-router';
import LassoSelect from 'lucide-react-native/icons/lasso-select';

import { useSelectedAssets } from '@/components/selection/data/useSelectedAssets';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

import { usePeriod } from '../data/usePeriod';
import { EnergyPeriodControl } from './PeriodControls';
import { predefinedReports } from './predefinedReports';
import { ReportScreen } from './ReportScreen';

const SELECTION_TITLE = 'Energy report';

/** The energy of assetIds, or of the whole inventory. */
export function EnergyReportScreen({ assetIds }: { assetIds?: string[] }) {
  const period = usePeriod();
  const report = predefinedReports.energy_by_type;
  return (
    <ReportScreen
      {...report}
      title={assetIds ? SELECTION_TITLE : report.title}
      request={{ predefined_key: 'energy_by_type', asset_ids: assetIds, ...period.range }}
      controls={<EnergyPeriodControl period={period} />}
    />
  );
}

export function SelectionEnergyScreen() {
  const router = useRouter();
  const assets = useSelectedAssets();
  if (assets.length > 0) {
    return <EnergyReportScreen assetIds={assets.map((asset) => asset.id)} />;
  }
  return (
    <Screen title={SELECTION_TITLE} hasBackButton>
      <EmptyState
        icon={LassoSelect}
        title="Nothing is selected"
        message="Use Select area on the map to draw around the lights to report on."
      >
        <Button label="Go to the map" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
