import { DetailGrid } from '@/components/ui/DetailGrid';
import { formatValueByKey } from '@/lib/format/text';
import type { FieldValue, ImportChange } from '@/types/api';

import { DividedList } from './DividedList';

const formatValue = (key: string, value: FieldValue) => formatValueByKey(key, value, 'date') ?? 'Empty';

export function ChangeList({ changes }: { changes: ImportChange[] }) {
  return (
    <DividedList
      items={changes}
      renderItem={(change) => (
        <DetailGrid
          columnCount={3}
          details={[
            { label: change.reference, value: change.column },
            { label: 'Current', value: formatValue(change.field_key, change.stored_value) },
            { label: 'In the file', value: formatValue(change.field_key, change.file_value) },
          ]}
        />
      )}
    />
  );
}
