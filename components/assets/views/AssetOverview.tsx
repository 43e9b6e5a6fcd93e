import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DetailGrid } from '@/components/ui/DetailGrid';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/design/tokens';
import { useAsset } from '@/hooks/useAsset';
import { useLayout } from '@/hooks/useLayout';
import { useLookups } from '@/hooks/useLookups';
import { listAssetDetails } from '@/lib/assets/assetDetails';
import { listActiveComponents } from '@/lib/assets/components';
import { joinDetails } from '@/lib/format/text';
import type { Asset } from '@/types/api';

import { AssetActions } from './AssetActions';
import { AssetStatusPill } from './AssetStatusPill';
import { ComponentRow } from './ComponentRow';
import { HistoryList } from './HistoryList';
import { OutdatedNotice } from './OutdatedNotice';

const HISTORY_ENTRY_COUNT = 4;
/** More components than this would push the latest history out of the tablet's panel. */
const MAX_COMPONENTS_ABOVE_HISTORY = 2;

/** The content of the asset sheet on a phone and the asset panel on a tablet. */
export function AssetOverview({ assetId, onClose }: { assetId: string; onClose: () => void }) {
  const { isTablet } = useLayout();
  const { getAssetType } = useLookups();
  const assetQuery = useAsset(assetId);
  // The map's summary is enough to name the asset and report a fault while its details are unavailable.
  const { summary } = assetQuery;

  return (
    <View style={[styles.content, isTablet && styles.tabletContent]}>
      <View style={styles.top}>
        <Row style={styles.header}>
          <View style={styles.titles}>
            {summary && (
              <>
                <Row>
                  <Text
                    role="heading"
                    aria-level={1}
                    variant="title"
                    numberOfLines={2}
                    style={styles.reference}
                  >
                    {summary.reference}
                  </Text>
                  <AssetStatusPill status={summary.status} />
                </Row>
                <Text variant="caption" color="secondary" numberOfLines={2}>
                  {joinDetails(
                    getAssetType(summary.type_id)?.name,
                    summary.street,
                    summary.location_description,
                  )}
                </Text>
              </>
            )}
          </View>
          <IconButton icon={X} label="Close" variant="soft" onPress={onClose} style={styles.closeButton} />
        </Row>
        {summary && (
          <AssetActions asset={assetQuery.data ?? { ...summary, unresolved_faults: [], open_tickets: [] }} />
        )}
      </View>
      {assetQuery.isOutdated && <OutdatedNotice />}
      <QueryContent query={assetQuery}>{(asset) => <OverviewSections asset={asset} />}</QueryContent>
    </View>
  );
}

function OverviewSections({ asset }: { asset: Asset }) {
  const router = useRouter();
  const { isTablet } = useLayout();
  const details = listAssetDetails(asset, useLookups().getAssetType(asset.type_id));
  const keyDetailCount = isTablet ? 6 : 3;
  const components = listActiveComponents(asset.components);
  const areComponentsFirst = isTablet && components.length <= MAX_COMPONENTS_ABOVE_HISTORY;
  // A phone's sheet opens with what follows the history out of view, so that mounts after the first frame.
  const showsLowerSections = useDeferredValue(true, isTablet);
  const componentSection = components.length > 0 && (
    <Section title="Components">
      {components.map((component) => (
        <ComponentRow key={component.id} component={component} />
      ))}
    </Section>
  );

  return (
    <>
      <Section title="Details">
        <DetailGrid details={details.slice(0, keyDetailCount)} />
      </Section>
      {areComponentsFirst && componentSection}
      <Section title="History">
        <HistoryList entries={asset.history.slice(0, HISTORY_ENTRY_COUNT)} assetTypeId={asset.type_id} />
      </Section>
      {showsLowerSections && (
        <>
          {!areComponentsFirst && componentSection}
          {details.length > keyDetailCount && (
            <Section title="More details">
              <DetailGrid details={details.slice(keyDetailCount)} />
            </Section>
          )}
          <Button
            label="Full record and history"
            variant="secondary"
            onPress={() => router.push(`/asset/${asset.id}`)}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  tabletContent: { paddingHorizontal: 20, paddingTop: spacing.lg },
  top: { gap: spacing.md },
  header: { alignItems: 'flex-start' },
  titles: { flex: 1 },
  reference: { flexShrink: 1 },
  closeButton: { marginRight: -6, marginTop: -2 },
});
