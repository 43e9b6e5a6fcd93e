import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';

import { ExpandableList } from '@/components/ui/ExpandableList';
import { ListRow } from '@/components/ui/ListRow';
import { QueuedPill } from '@/components/ui/QueuedPill';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/design/tokens';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLookups } from '@/hooks/useLookups';
import { useQueuedIds } from '@/hooks/useWriteQueue';
import { joinDetails } from '@/lib/format/text';
import type { Ticket, WorkRecord } from '@/types/api';

import { WorkRecordDetails } from './WorkRecordDetails';

/** The width of a ListRow's icon and the gap after it. */
const ROW_TEXT_INDENT = 48;

export function TicketWork({ ticket }: { ticket: Ticket }) {
  const { getUserName } = useLookups();
  const { formatDateTime } = useDateFormat();
  const queuedIds = useQueuedIds();

  const renderWorkRecord = (workRecord: WorkRecord) => (
    <View key={workRecord.id}>
      <ListRow
        icon={Wrench}
        tone={workRecord.review_reason || workRecord.needs_return_visit ? 'warning' : 'success'}
        title={workRecord.work_type}
        subtitle={joinDetails(
          ticket.assets.length > 1 &&
            ticket.assets.find((asset) => asset.id === workRecord.asset_id)?.reference,
          getUserName(workRecord.done_by),
          formatDateTime(workRecord.done_at),
        )}
        trailing={queuedIds.has(workRecord.id) && <QueuedPill />}
      />
      <View style={styles.details}>
        <WorkRecordDetails workRecord={workRecord} />
      </View>
    </View>
  );

  return (
    <Section title="Work done">
      <ExpandableList items={ticket.work_records} renderItem={renderWorkRecord} />
    </Section>
  );
}

const styles = StyleSheet.create({ details: { paddingLeft: ROW_TEXT_INDENT, paddingBottom: spacing.lg } });
