import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Section, SectionHeader } from '@/components/ui/Section';
import { PAGE_MAX_WIDTH, spacing } from '@/constants/design/tokens';
import { useAuthService } from '@/contexts/AuthContext';
import { useLayout } from '@/hooks/useLayout';
import { formatNumber } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import type { QueueItem } from '@/services/write-queue/queueItem';

import { type QueueRow, useQueueRows } from '../data/useQueueRows';
import { ConnectionCard } from './ConnectionCard';
import { DiscardItemDialog } from './DiscardItemDialog';
import { OfflineReadiness } from './OfflineReadiness';
import { QueueItemCard } from './QueueItemCard';
import { type ReferenceConflict, ReferenceDialog } from './ReferenceDialog';

const SIDE_COLUMN_WIDTH = 320;

const headings = { rejected: 'Not accepted', pending: 'Waiting to send' };

export function SyncScreen() {
  const { isTablet } = useLayout();
  const { syncNow } = useAuthService();
  const rows = useQueueRows();
  const [itemToDiscard, setItemToDiscard] = useState<QueueItem>();
  const [referenceConflict, setReferenceConflict] = useState<ReferenceConflict>();

  function renderRow(row: QueueRow) {
    if (row.type === 'heading') {
      return (
        <View style={row !== rows[0] && styles.laterHeading}>
          <SectionHeader
            title={joinDetails(headings[row.key], formatNumber(row.itemCount))}
            color={row.key === 'rejected' ? 'danger' : 'tertiary'}
          />
        </View>
      );
    }
    return (
      <QueueItemCard
        item={row.item}
        isBlocked={row.isBlocked}
        onDiscard={setItemToDiscard}
        onChangeReference={setReferenceConflict}
      />
    );
  }

  return (
    <Screen title="Sync" hasBackButton={!isTablet} layout="fill">
      <View style={styles.columns}>
        {isTablet && (
          <ScrollView style={styles.sideColumn} contentContainerStyle={styles.sideContent}>
            <Section title="Connection" gap="sm">
              <ConnectionCard />
            </Section>
            <OfflineReadiness />
          </ScrollView>
        )}
        <View style={styles.listColumn}>
          <PagedList
            query={{ data: rows, error: null, refetch: syncNow }}
            renderItem={renderRow}
            getKey={(row) => row.key}
            getItemType={(row) => row.type}
            header={
              isTablet ? undefined : (
                <View style={styles.listHeader}>
                  <ConnectionCard />
                </View>
              )
            }
            emptyState={
              <EmptyState
                icon={CloudCheck}
                tone="success"
                title="Everything has been sent"
                message="Faults, work and photos recorded without signal wait here until they reach the office."
              />
            }
          />
        </View>
      </View>
      {itemToDiscard && (
        <DiscardItemDialog item={itemToDiscard} onClose={() => setItemToDiscard(undefined)} />
      )}
      {referenceConflict && (
        <ReferenceDialog conflict={referenceConflict} onClose={() => setReferenceConflict(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', maxWidth: PAGE_MAX_WIDTH, paddingTop: spacing.xs },
  sideColumn: { flexGrow: 0, width: SIDE_COLUMN_WIDTH, marginLeft: spacing.lg },
  listColumn: { flex: 1 },
  sideContent: { gap: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  listHeader: { paddingBottom: spacing.xl },
  laterHeading: { paddingTop: spacing.lg },
});
