import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Layers from 'lucide-react-native/icons/layers';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { formatReferences } from '@/lib/bulk/bulkFields';
import type { BulkUpdate } from '@/lib/bulk/bulkForm';
import { sumValues } from '@/lib/collections';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { formatValueByKey } from '@/lib/format/text';
import type { BulkPreview } from '@/types/api';

const EMPTY_VALUE_TEXT = 'Not set';

interface BulkPreviewDetailsProps {
  update: BulkUpdate;
  preview: BulkPreview;
}

export function countChangedAssets(preview: BulkPreview): number {
  return preview.asset_count - preview.unchanged_count;
}

export function BulkPreviewDetails({
  update,
  preview,
  onBack,
}: BulkPreviewDetailsProps & { onBack: () => void }) {
  useHardwareBack(onBack);
  const { asset_count, unchanged_count, skipped_count, skipped_references } = preview;
  const changedCount = countChangedAssets(preview);

  if (asset_count + skipped_count === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No assets match"
        message="Go back and widen the filter. A street needs its full name."
      />
    );
  }
  return (
    <>
      <Card>
        <Row gap="lg">
          <IconTile icon={Layers} tone={changedCount > 0 ? 'primary' : 'neutral'} isLarge />
          <View style={styles.summary}>
            <Text variant="heading">
              {changedCount > 0 ? `${formatCount(changedCount, 'asset')} will change` : 'Nothing to change'}
            </Text>
            {unchanged_count > 0 && (
              <Text color="secondary">
                {formatCount(unchanged_count, 'asset is', 'assets are')} already up to date.
              </Text>
            )}
            {changedCount > 0 && <Text color="secondary">You can undo this for 24 hours.</Text>}
          </View>
        </Row>
      </Card>
      {skipped_count > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(skipped_count, 'asset')} will be left out`}
          message={`This change does not apply to ${formatReferences(skipped_references, skipped_count)}.`}
        />
      )}
      {asset_count > 0 && <ValueTable update={update} preview={preview} />}
    </>
  );
}

function ValueTable({ update: { field, newValueText }, preview }: BulkPreviewDetailsProps) {
  const tableStyles = useTableStyles();
  const otherCount = preview.asset_count - sumValues(preview.before_values.map((row) => row.asset_count));

  return (
    <Section title={field.label} gap="sm">
      <ListCard>
        <Row aria-hidden style={tableStyles.header}>
          <Text variant="caption" color="secondary" style={tableStyles.value}>
            Before
          </Text>
          <View style={tableStyles.arrow} />
          <Text variant="caption" color="secondary" style={tableStyles.value}>
            After
          </Text>
          <Text variant="caption" color="secondary" style={tableStyles.count}>
            Assets
          </Text>
        </Row>
        {preview.before_values.map(({ value, asset_count }, index) => (
          <ValueRow
            key={index}
            before={formatValueByKey(field.key, value, field.kind)}
            after={newValueText}
            assetCount={asset_count}
          />
        ))}
        {otherCount > 0 && <ValueRow before="Other values" after={newValueText} assetCount={otherCount} />}
      </ListCard>
    </Section>
  );
}

interface ValueRowProps {
  before: string | undefined;
  after: string | undefined;
  assetCount: number;
}

function ValueRow({ before, after, assetCount }: ValueRowProps) {
  const tableStyles = useTableStyles();
  const isChanged = before !== after;
  const beforeText = before ?? EMPTY_VALUE_TEXT;
  const afterText = isChanged ? (after ?? EMPTY_VALUE_TEXT) : 'No change';

  return (
    <Row
      accessible
      role="group"
      aria-label={`${formatCount(assetCount, 'asset')}. Before: ${beforeText}. After: ${afterText}.`}
      style={tableStyles.row}
    >
      <Text color={before === undefined ? 'tertiary' : 'default'} numberOfLines={3} style={tableStyles.value}>
        {beforeText}
      </Text>
      <View style={tableStyles.arrow}>
        {isChanged && <Icon icon={ArrowRight} size={16} color="tertiary" />}
      </View>
      <Text
        variant={isChanged ? 'bodyStrong' : 'body'}
        color={isChanged ? 'primary' : 'tertiary'}
        numberOfLines={3}
        style={tableStyles.value}
      >
        {afterText}
      </Text>
      <Text variant="bodyStrong" style={tableStyles.count}>
        {formatNumber(assetCount)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });

const useTableStyles = createThemedStyles(({ colors }) => ({
  header: { paddingVertical: spacing.md },
  row: { paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  value: { flex: 1 },
  arrow: { width: spacing.xl },
  count: { minWidth: 56, textAlign: 'right' },
}));
