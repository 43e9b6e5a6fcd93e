import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, View } from 'react-native';

import { useShowOnMap } from '@/components/map/data/useShowOnMap';
import { EmbeddedMap } from '@/components/map/views/EmbeddedMap';
import { Button } from '@/components/ui/Button';
import { DetailGrid } from '@/components/ui/DetailGrid';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconButton } from '@/components/ui/IconButton';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/design/tokens';
import { useAsset } from '@/hooks/useAsset';
import { useLayout } from '@/hooks/useLayout';
import { useLookups } from '@/hooks/useLookups';
import { listAssetDetails } from '@/lib/assets/assetDetails';
import { listActiveComponents } from '@/lib/assets/components';
import { joinDetails } from '@/lib/format/text';
import type { Asset, Component } from '@/types/api';

import { useAssetHistory } from '../data/useAssetHistory';
import { AssetActions } from './AssetActions';
import { AssetStatusPill } from './AssetStatusPill';
import { ComponentDetails } from './ComponentDetails';
import { HistoryList } from './HistoryList';

export function AssetDetailScreen({ assetId }: { assetId: string }) {
  const { isTablet } = useLayout();
  const { getAssetType } = useLookups();
  const { showAsset } = useShowOnMap();
  const assetQuery = useAsset(assetId);
  const asset = assetQuery.data;
  if (!asset) {
    return <PendingScreen title="Asset" hasBackButton query={assetQuery} />;
  }

  const assetType = getAssetType(asset.type_id);
  const activeComponents = (
    <ComponentSection title="Components" components={listActiveComponents(asset.components)} />
  );
  return (
    <Screen
      title={asset.reference}
      subtitle={joinDetails(assetType?.name, asset.street, asset.location_description)}
      titleAccessory={<AssetStatusPill status={asset.status} />}
      actions={
        asset.status !== 'removed' && (
          <IconButton icon={MapIcon} label="Show on map" onPress={() => showAsset(asset.id)} />
        )
      }
      background="surface"
      hasBackButton
      onRefresh={assetQuery.refetch}
    >
      <View style={[styles.columns, isTablet && styles.sideBySide]}>
        <View style={[styles.columns, isTablet && styles.half]}>
          <EmbeddedMap assets={[asset]} height={isTablet ? 220 : 160} />
          <AssetActions asset={asset} />
          <Section title="Details">
            <DetailGrid details={listAssetDetails(asset, assetType)} />
          </Section>
          {isTablet && activeComponents}
        </View>
        <View style={[styles.columns, isTablet && styles.half]}>
          <FullHistory asset={asset} />
          {!isTablet && activeComponents}
          <ComponentSection
            title="Removed components"
            components={asset.components.filter(({ removed_on }) => removed_on)}
          />
        </View>
      </View>
    </Screen>
  );
}

function ComponentSection({ title, components }: { title: string; components: Component[] }) {
  return (
    components.length > 0 && (
      <Section title={title} gap="md">
        {components.map((component) => (
          <ComponentDetails key={component.id} component={component} />
        ))}
      </Section>
    )
  );
}

function FullHistory({ asset }: { asset: Asset }) {
  const { entries, hasMore, isLoadingMore, error, loadMore } = useAssetHistory(asset);
  return (
    <Section title="History" gap="sm">
      <HistoryList entries={entries} assetTypeId={asset.type_id} />
      <ErrorBanner error={error} />
      {hasMore && (
        <Button
          label="Show earlier history"
          variant="secondary"
          isLoading={isLoadingMore}
          onPress={loadMore}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.lg },
  sideBySide: { flexDirection: 'row', gap: spacing.xxl },
  half: { flex: 1 },
});
