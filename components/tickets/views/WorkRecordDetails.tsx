import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { DetailGrid } from '@/components/ui/DetailGrid';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/design/tokens';
import { formatNumber } from '@/lib/format/numbers';
import { describeComponentChange } from '@/lib/tickets/ticketText';
import type { WorkRecord } from '@/types/api';

import { reviewReasonMessages } from '../data/ticketMessages';
import { PhotoStrip } from './PhotoStrip';

/** The notes, components, readings and photos of workRecord. Its parent shows the work type, author and time. */
export function WorkRecordDetails({ workRecord }: { workRecord: WorkRecord }) {
  const components = workRecord.component_changes.flatMap(describeComponentChange);
  const readings = workRecord.readings.map(({ name, value, unit }) => ({
    label: name,
    value: `${formatNumber(value)} ${unit}`.trim(),
  }));
  return (
    <View style={styles.details}>
      {workRecord.review_reason && (
        <Banner tone="warning" message={reviewReasonMessages[workRecord.review_reason]} />
      )}
      {workRecord.needs_return_visit && (
        <Row>
          <Pill label="Needs a return visit" tone="warning" icon={RotateCcw} />
        </Row>
      )}
      {!!workRecord.notes && <Text>{workRecord.notes}</Text>}
      {components.length > 0 && <DetailGrid details={components} columnCount="auto" />}
      {readings.length > 0 && <DetailGrid details={readings} columnCount={2} />}
      <PhotoStrip workRecord={workRecord} />
    </View>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.sm } });
