import LassoSelect from 'lucide-react-native/icons/lasso-select';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/design/tokens';
import { useLookups } from '@/hooks/useLookups';
import { formatCount } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import { formatTypeCount } from '@/lib/format/typeCount';
import { summariseSelection } from '@/lib/selection/summariseSelection';
import type { AssetSummary } from '@/types/api';

export function BulkSelectionSection({ assets }: { assets: AssetSummary[] }) {
  const { getAssetType } = useLookups();
  const typeCounts = summariseSelection(assets).typeCounts.map(({ typeId, count }) =>
    formatTypeCount(count, getAssetType(typeId)?.name),
  );

  return (
    <Section title="Which assets" gap="md">
      <Card style={styles.card}>
        <ListRow
          icon={LassoSelect}
          tone="primary"
          title={`${formatCount(assets.length, 'asset')} selected on the map`}
          subtitle={joinDetails(...typeCounts)}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
