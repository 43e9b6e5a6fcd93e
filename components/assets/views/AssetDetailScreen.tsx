import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { DetailGrid } from '@/components/ui/DetailGrid';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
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
import { DetailMap } from './DetailMap';
import { HistoryList } from './HistoryList';
import { OutdatedNotice } from './OutdatedNotice';

export function AssetDetailScreen({ assetId }: { assetId: string }) {
  const { isWide } = useLayout();
  const { getAssetType } = useLookups();
  const assetQuery = useAsset(assetId);
  const { data: asset, summary, isOutdated } = assetQuery;
  if (!asset || !summary) {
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
      titleAccessory={<AssetStatusPill status={summary.status} />}
      background="surface"
      hasBackButton
      onRefresh={assetQuery.refetch}
    >
      {isOutdated && <OutdatedNotice />}
      <Columns
        first={
          <>
            <DetailMap assets={[asset]} opensAssets={false} />
            <AssetActions asset={asset} />
            <Section title="Details">
              <DetailGrid details={listAssetDetails(asset, assetType)} />
            </Section>
            {isWide && activeComponents}
          </>
        }
        second={
          <>
            <FullHistory asset={asset} />
            {!isWide && activeComponents}
            <ComponentSection
              title="Removed components"
              components={asset.components.filter(({ removed_on }) => removed_on)}
            />
          </>
        }
      />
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
