import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { OptionDialog } from '@/components/ui/OptionDialog';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/design/colors';
import { joinDetails } from '@/lib/format/text';
import {
  assignDestination,
  describeDestination,
  isSameDestination,
  listDestinations,
} from '@/lib/import/columnMapping';
import type { FieldDefinition, ImportColumn, ImportMapping, ImportTarget } from '@/types/api';

const targetTones: Partial<Record<ImportTarget, Tone>> = { ignore: 'neutral', new_field: 'primary' };

const targetDescriptions: Partial<Record<ImportTarget, string>> = {
  reference: 'Unique to each asset',
  easting: 'British National Grid',
  northing: 'British National Grid',
  point: 'Both coordinates in one column',
  location_description: 'Such as “outside 41”',
  asset_type: 'For a file with several types',
  circuit_id: 'The reference of a feeder pillar',
};

interface ColumnListProps {
  columns: ImportColumn[];
  /** One item for each of columns, in the same order. */
  mapping: ImportMapping;
  fields: FieldDefinition[];
  canAddFields: boolean;
  onChange: (mapping: ImportMapping) => void;
}

export function ColumnList({ columns, mapping, fields, canAddFields, onChange }: ColumnListProps) {
  const [openIndex, setOpenIndex] = useState<number>();
  const destinations = listDestinations(fields, canAddFields);

  return (
    <ListCard>
      {columns.map(({ name, sample_values }, index) => (
        <ListRow
          key={name}
          title={name}
          subtitle={joinDetails(...sample_values) || 'No values'}
          trailing={
            <View style={styles.destination}>
              <Pill
                label={describeDestination(mapping[index], fields)}
                tone={targetTones[mapping[index].target] ?? 'success'}
              />
            </View>
          }
          hasChevron
          hasDivider={index < columns.length - 1}
          onPress={() => setOpenIndex(index)}
        />
      ))}
      {openIndex !== undefined && (
        <OptionDialog
          title={`Import “${columns[openIndex].name}” as`}
          options={destinations.map((destination) => ({
            value: destination,
            label: describeDestination(destination, fields),
            description:
              destination.field_kind === columns[openIndex].suggested_kind
                ? 'Suits this column’s values'
                : targetDescriptions[destination.target],
          }))}
          value={destinations.find((destination) => isSameDestination(destination, mapping[openIndex]))}
          onSelect={(destination) =>
            onChange(assignDestination(mapping, columns[openIndex].name, destination))
          }
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ destination: { maxWidth: '45%' } });
