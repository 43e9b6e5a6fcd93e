import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { AssetRow } from '@/components/assets/views/AssetRow';
import { DetailMap } from '@/components/assets/views/DetailMap';
import { EmptyState } from '@/components/ui/EmptyState';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { indexById } from '@/lib/collections';
import { formatCount } from '@/lib/format/numbers';
import type { FaultDetail } from '@/types/api';

/** Shows where the selected faults are, so that a supervisor can tell whether one crew should take them. */
export function FaultSelectionPane({ faults }: { faults: FaultDetail[] }) {
  if (faults.length === 0) {
    return (
      <EmptyState
        icon={TriangleAlert}
        title="No faults ticked"
        message="Tick faults in the list to raise their tickets or cancel them together."
      />
    );
  }
  const assets = [...indexById(faults.map(({ asset }) => asset)).values()];
  return (
    <Screen title={`${formatCount(faults.length, 'fault')} ticked`} background="surface">
      <DetailMap assets={assets} />
      <Section title={formatCount(assets.length, 'asset')}>
        <ExpandableList
          items={assets}
          renderItem={(asset) => <AssetRow key={asset.id} asset={asset} hasDivider />}
        />
      </Section>
    </Screen>
  );
}
