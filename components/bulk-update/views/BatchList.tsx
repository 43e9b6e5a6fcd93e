import { millisecondsInDay } from 'date-fns/constants';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLookups } from '@/hooks/useLookups';
import { describeBatch } from '@/lib/bulk/bulkFields';
import { formatDuration } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import type { BulkBatch } from '@/types/api';

import { useBulkBatches } from '../data/useBulkBatches';

export function BatchList({ onUndo }: { onUndo: (batch: BulkBatch) => void }) {
  const query = useBulkBatches();

  return (
    <PagedList
      query={query}
      getKey={({ id }) => id}
      renderItem={(batch) => <BatchCard batch={batch} onUndo={() => onUndo(batch)} />}
      emptyState={
        <EmptyState
          icon={Layers}
          title="No bulk updates yet"
          message="Each update is listed here and can be undone for 24 hours."
        />
      }
    />
  );
}

function BatchCard({ batch, onUndo }: { batch: BulkBatch; onUndo: () => void }) {
  const { asset_types, getUserName } = useLookups();
  const { now, formatDateTime } = useDateFormat();
  const title = describeBatch(batch, asset_types);
  // now can lag behind a batch that was just applied, which would round the time left up to a whole day.
  const remainingMs = Math.min(Date.parse(batch.undo_expires_at) - now.getTime(), millisecondsInDay - 1);

  return (
    <Card>
      <Row>
        <View style={styles.fill}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {joinDetails(
              formatCount(batch.count, 'asset'),
              getUserName(batch.applied_by),
              formatDateTime(batch.applied_at),
            )}
          </Text>
        </View>
        {batch.undone && <Pill label="Undone" icon={Undo2} />}
      </Row>
      {!batch.undone && remainingMs > 0 && (
        <Row wraps style={styles.actions}>
          <Pill label={`${formatDuration(remainingMs)} left`} icon={Clock} tone="primary" />
          <Button
            label="Undo"
            aria-label={`Undo ${title}`}
            icon={Undo2}
            variant="secondary"
            onPress={onUndo}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, actions: { justifyContent: 'space-between' } });
