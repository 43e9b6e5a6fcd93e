import LassoSelect from 'lucide-react-native/icons/lasso-select';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/design/tokens';
import { useLookups } from '@/hooks/useLookups';
import { groupBy } from '@/lib/collections';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import type { AssetSummary } from '@/types/api';

export function BulkSelectionSection({ assets }: { assets: AssetSummary[] }) {
  const { getAssetType } = useLookups();
  const typeCounts = [...groupBy(assets, ({ type_id }) => type_id)].map(
    ([typeId, typeAssets]) => `${formatNumber(typeAssets.length)} × ${getAssetType(typeId)?.name ?? 'Other'}`,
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
