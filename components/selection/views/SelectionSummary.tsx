import LassoSelect from 'lucide-react-native/icons/lasso-select';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { assetStatusAppearance } from '@/components/assets/views/assetStatusAppearance';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/design/tokens';
import { assetStatusLabels } from '@/constants/labels';
import { useTheme } from '@/contexts/ThemeContext';
import { useLookups } from '@/hooks/useLookups';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import { formatTypeCount } from '@/lib/format/typeCount';
import { summariseSelection } from '@/lib/selection/summariseSelection';
import type { AssetStatus, AssetSummary } from '@/types/api';

interface SelectionSummaryProps {
  assets: AssetSummary[];
  onAddArea: () => void;
  onClear: () => void;
}

function formatStatusCount(status: AssetStatus, count: number): string {
  const label = assetStatusLabels[status];
  return `${formatNumber(count)} ${status === 'ok' ? label : label.toLowerCase()}`;
}

/** The count of the selection and its breakdown by type and status. */
export function SelectionSummary({ assets, onAddArea, onClear }: SelectionSummaryProps) {
  const { colors } = useTheme();
  const { getAssetType } = useLookups();
  const { typeCounts, statusCounts, streetCount } = useMemo(() => summariseSelection(assets), [assets]);
  const typeSummary = typeCounts
    .map(({ typeId, count }) => formatTypeCount(count, getAssetType(typeId)?.name).replaceAll(' ', '\u00a0'))
    .join(', ');
  const description = joinDetails(typeSummary, streetCount > 0 && formatCount(streetCount, 'street'));

  return (
    <View style={styles.summary}>
      <View>
        <View style={styles.titleRow}>
          <Text role="heading" aria-level={1} aria-live="polite" variant="title" style={styles.title}>
            {`${formatCount(assets.length, 'asset')} selected`}
          </Text>
          <IconButton icon={LassoSelect} label="Add another area" variant="soft" onPress={onAddArea} />
          <IconButton icon={X} label="Clear selection" variant="soft" onPress={onClear} />
        </View>
        <Text variant="caption" color="secondary">
          {description || 'Tick an asset below or tap one on the map.'}
        </Text>
      </View>
      <View aria-hidden style={styles.bar}>
        {statusCounts.map(({ status, count }) => (
          <View
            key={status}
            style={[
              styles.segment,
              { flexGrow: count, backgroundColor: colors[assetStatusAppearance[status].tone].fill },
            ]}
          />
        ))}
      </View>
      <Row wraps>
        {statusCounts.map(({ status, count }) => (
          <Pill key={status} label={formatStatusCount(status, count)} {...assetStatusAppearance[status]} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 8, height: 8, borderRadius: radii.full },
});
