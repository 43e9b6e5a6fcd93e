import { useRouter } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoStrip } from '@/components/tickets/views/PhotoStrip';
import { WorkRecordDetails } from '@/components/tickets/views/WorkRecordDetails';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { QueuedPill } from '@/components/ui/QueuedPill';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/design/tokens';
import { faultSourceLabels } from '@/constants/labels';
import { useCanOpenTicket } from '@/hooks/useCanOpenTicket';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLookups } from '@/hooks/useLookups';
import { useQueuedIds } from '@/hooks/useWriteQueue';
import {
  describeChangeEntry,
  describeFaultProgress,
  describeTicketEntry,
  describeWorkEntry,
} from '@/lib/assets/historyText';
import { formatFaultNumber, formatTicketNumber, joinDetails, UNASSIGNED_NUMBER } from '@/lib/format/text';
import type { HistoryEntry } from '@/types/api';

export function HistoryList({ entries, assetTypeId }: { entries: HistoryEntry[]; assetTypeId: string }) {
  const router = useRouter();
  const { getAssetType, getFaultLabel, getUserName } = useLookups();
  const { formatDay } = useDateFormat();
  const queuedIds = useQueuedIds();
  const canOpenTicket = useCanOpenTicket();
  const [openEntryId, setOpenEntryId] = useState<string>();
  const openWorkRecord = entries.find(({ id }) => id === openEntryId)?.work_record;

  function getRowProps({
    id,
    user_id,
    fault,
    ticket,
    work_record,
    change,
  }: HistoryEntry): ListRowProps | undefined {
    if (fault) {
      return {
        title: getFaultLabel(fault.fault_code_id),
        subtitle: joinDetails(
          fault.number !== UNASSIGNED_NUMBER && formatFaultNumber(fault.number),
          faultSourceLabels[fault.source],
          describeFaultProgress(fault),
        ),
        icon: TriangleAlert,
        tone: fault.status === 'cancelled' ? 'neutral' : 'danger',
        onPress: () => router.push(`/fault/${fault.id}`),
      };
    }
    if (ticket) {
      const onPress = canOpenTicket(ticket.id) ? () => router.push(`/ticket/${ticket.id}`) : undefined;
      return { ...describeTicketEntry(ticket, formatDay), icon: ClipboardList, tone: 'primary', onPress };
    }
    if (work_record) {
      return {
        ...describeWorkEntry(work_record),
        icon: Wrench,
        tone: 'success',
        onPress: () => setOpenEntryId(id),
      };
    }
    const fields = getAssetType(assetTypeId)?.fields ?? [];
    return (
      change && {
        ...describeChangeEntry(change, fields, getUserName(user_id)),
        icon: change.source === 'edit' ? Pencil : Layers,
      }
    );
  }

  function renderTrailing({ id, occurred_at, fault, work_record, change }: HistoryEntry) {
    if (queuedIds.has(id)) {
      return <QueuedPill />;
    }
    const isFlagged = (fault ?? work_record ?? change)?.review_reason !== undefined;
    return (
      <View style={styles.trailing}>
        <Text variant="caption" color="secondary">
          {formatDay(occurred_at)}
        </Text>
        {isFlagged && <Pill label="Flagged" tone="warning" />}
      </View>
    );
  }

  if (entries.length === 0) {
    return <Text color="secondary">No faults or work yet.</Text>;
  }
  return (
    <View>
      {entries.map((entry) => {
        const rowProps = getRowProps(entry);
        return (
          <View key={entry.id}>
            {rowProps && <ListRow {...rowProps} trailing={renderTrailing(entry)} />}
            {entry.work_record && (
              <View style={styles.photos}>
                <PhotoStrip workRecord={entry.work_record} />
              </View>
            )}
          </View>
        );
      })}
      {openWorkRecord && (
        <Dialog
          title="Work done"
          subtitle={formatTicketNumber(openWorkRecord.ticket_number)}
          onClose={() => setOpenEntryId(undefined)}
        >
          <WorkRecordDetails workRecord={openWorkRecord} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end' },
  photos: { paddingLeft: spacing.xl * 2 },
});
