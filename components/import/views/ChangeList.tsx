import { DetailGrid } from '@/components/ui/DetailGrid';
import { formatFieldValue } from '@/lib/format/text';
import type { ImportChange } from '@/types/api';

import { DividedList } from './DividedList';

export function ChangeList({ changes }: { changes: ImportChange[] }) {
  return (
    <DividedList
      items={changes}
      renderItem={(change) => (
        <DetailGrid
          columnCount={3}
          details={[
            { label: change.reference, value: change.column },
            { label: 'Current', value: formatFieldValue(change.stored_value, 'date') ?? 'Empty' },
            { label: 'In the file', value: formatFieldValue(change.file_value, 'date') ?? 'Empty' },
          ]}
        />
      )}
    />
  );
}
