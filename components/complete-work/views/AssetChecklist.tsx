import { StyleSheet, View } from 'react-native';

import { AssetRow } from '@/components/assets/views/AssetRow';
import { Button } from '@/components/ui/Button';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { toggleValue } from '@/lib/collections';
import { formatNumber } from '@/lib/format/numbers';
import type { AssetSummary } from '@/types/api';

interface AssetChecklistProps {
  assets: AssetSummary[];
  checkedIds: ReadonlySet<string>;
  onChange: (checkedIds: string[]) => void;
  error: string | undefined;
}

export function AssetChecklist({ assets, checkedIds, onChange, error }: AssetChecklistProps) {
  const { isWide } = useLayout();
  const isEveryAssetChecked = checkedIds.size === assets.length;

  return (
    <Section
      title={`Assets worked on · ${formatNumber(checkedIds.size)} of ${formatNumber(assets.length)}`}
      action={
        <Button
          label={isEveryAssetChecked ? 'Untick all' : 'Tick all'}
          variant="ghost"
          onPress={() => onChange(isEveryAssetChecked ? [] : assets.map((asset) => asset.id))}
        />
      }
    >
      <View style={isWide && styles.twoColumns}>
        <ExpandableList
          items={assets}
          renderItem={(asset) => (
            <View key={asset.id} style={isWide && styles.cell}>
              <AssetRow
                asset={asset}
                isChecked={checkedIds.has(asset.id)}
                onPress={() => onChange(toggleValue([...checkedIds], asset.id))}
              />
            </View>
          )}
        />
      </View>
      <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'danger' : 'tertiary'}>
        {error ?? 'Unticked assets stay on the ticket for later.'}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  twoColumns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  cell: { width: '48.5%' },
});
