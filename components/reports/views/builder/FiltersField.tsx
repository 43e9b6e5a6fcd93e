import Funnel from 'lucide-react-native/icons/funnel';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { useLookups } from '@/hooks/useLookups';
import { findField, MAX_FILTER_COUNT } from '@/lib/reports/definition';
import { describeCondition } from '@/lib/reports/filters';
import type { ReportField, ReportFilter } from '@/types/api';

import { FilterDialog } from './FilterDialog';

interface FiltersFieldProps {
  fields: ReportField[];
  filters: ReportFilter[];
  onChange: (filters: ReportFilter[]) => void;
}

export function FiltersField({ fields, filters, onChange }: FiltersFieldProps) {
  const { organisation } = useLookups();
  // filters.length stands for a new filter.
  const [editedIndex, setEditedIndex] = useState<number>();

  function replaceFilter(index: number, replacements: ReportFilter[]): void {
    setEditedIndex(undefined);
    onChange([...filters.slice(0, index), ...replacements, ...filters.slice(index + 1)]);
  }

  return (
    <Field label="Filters" hint={filters.length > 1 ? 'A record must match every filter.' : undefined}>
      {filters.map((filter, index) => {
        const column = findField(fields, filter.field)?.column;
        return (
          column && (
            <Row key={index}>
              <View style={styles.filter}>
                <ListRow
                  icon={Funnel}
                  tone="primary"
                  title={column.label}
                  subtitle={describeCondition({ column, filter }, organisation)}
                  onPress={() => setEditedIndex(index)}
                />
              </View>
              <IconButton
                icon={X}
                label={`Remove the ${column.label} filter`}
                color="tertiary"
                onPress={() => replaceFilter(index, [])}
              />
            </Row>
          )
        );
      })}
      {filters.length < MAX_FILTER_COUNT && (
        <Button
          label="Add filter"
          variant="secondary"
          icon={Plus}
          onPress={() => setEditedIndex(filters.length)}
        />
      )}
      {editedIndex !== undefined && (
        <FilterDialog
          fields={fields}
          filter={filters[editedIndex]}
          onApply={(filter) => replaceFilter(editedIndex, [filter])}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ filter: { flex: 1 } });
