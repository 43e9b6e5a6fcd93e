import type { LucideIcon } from 'lucide-react-native';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonBar } from '@/components/ui/ButtonBar';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/design/tokens';
import { useSessionServices } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLookups } from '@/hooks/useLookups';
import { describeError } from '@/services/api/describeError';
import { getRejection, type QueueItem } from '@/services/write-queue/queueItem';
import type { SyncKind } from '@/types/api';

import { describeQueueItem, describeRejection } from '../data/describeQueueItem';
import { PhotoProgress } from './PhotoProgress';
import { findReferenceConflict, type ReferenceConflict } from './ReferenceDialog';

const ACTIONS_MAX_WIDTH = 380;

const icons: Record<SyncKind, LucideIcon> = {
  create_fault: TriangleAlert,
  cancel_fault: Undo2,
  add_fault_note: MessageSquareText,
  create_own_ticket: ClipboardPlus,
  start_ticket: Play,
  unstart_ticket: Undo2,
  complete_ticket: Wrench,
  create_asset: MapPinPlus,
  update_asset: Pencil,
};

interface RejectionActionsProps {
  item: QueueItem;
  onDiscard: (item: QueueItem) => void;
  onChangeReference: (conflict: ReferenceConflict) => void;
}

export function QueueItemCard({ isBlocked, ...actionProps }: RejectionActionsProps & { isBlocked: boolean }) {
  const { item } = actionProps;
  const { formatDateTime } = useDateFormat();
  const { title, subject, content } = describeQueueItem(item, useLookups());
  const rejection = getRejection(item);

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={icons[item.write.kind]} tone={rejection ? 'danger' : 'primary'} />
        <View style={styles.fill}>
          <Row>
            <Text variant="bodyStrong" style={styles.fill}>
              {title}
            </Text>
            <Text variant="caption" color="tertiary">
              {formatDateTime(item.write.occurred_at)}
            </Text>
          </Row>
          {!!subject && (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {subject}
            </Text>
          )}
          {!!content && (
            <Text variant="caption" numberOfLines={rejection ? undefined : 2} selectable>
              {content}
            </Text>
          )}
        </View>
      </Row>
      {item.photos.length > 0 && <PhotoProgress item={item} />}
      {isBlocked && (
        <Banner tone="warning" message="This is waiting for an earlier item that was not accepted." />
      )}
      {rejection && <Banner tone="danger" message={describeRejection(rejection)} />}
      {rejection && <RejectionActions {...actionProps} />}
    </Card>
  );
}

function RejectionActions({ item, onDiscard, onChangeReference }: RejectionActionsProps) {
  const { queue } = useSessionServices();
  const { showToast } = useToast();
  const referenceConflict = findReferenceConflict(item);

  function retryItem(): void {
    queue.retryItem(item.id).catch((error) => showToast({ tone: 'danger', message: describeError(error) }));
  }

  return (
    <View style={styles.actions}>
      <ButtonBar>
        <Button label="Discard" variant="secondary" onPress={() => onDiscard(item)} />
        {referenceConflict ? (
          <Button label="Change reference" onPress={() => onChangeReference(referenceConflict)} />
        ) : (
          <Button label="Retry" onPress={retryItem} />
        )}
      </ButtonBar>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  fill: { flex: 1 },
  actions: { alignSelf: 'flex-end', width: '100%', maxWidth: ACTIONS_MAX_WIDTH },
});
