import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Equal from 'lucide-react-native/icons/equal';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';

import { FieldRow } from '@/components/ui/FieldRow';
import { StatCard } from '@/components/ui/StatCard';
import { formatNumber } from '@/lib/format/numbers';
import type { ImportResult } from '@/types/api';

/** The cards wrap in pairs. */
export function OutcomeCounts({ result, isPreview }: { result: ImportResult; isPreview?: boolean }) {
  return (
    <FieldRow minFieldWidth={300}>
      <FieldRow minFieldWidth={120}>
        <StatCard
          icon={Plus}
          tone="success"
          label={isPreview ? 'To add' : 'Added'}
          value={formatNumber(result.created_count)}
        />
        <StatCard
          icon={Pencil}
          label={isPreview ? 'To update' : 'Updated'}
          value={formatNumber(result.updated_count)}
        />
      </FieldRow>
      <FieldRow minFieldWidth={120}>
        <StatCard
          icon={Equal}
          tone="neutral"
          label="Unchanged"
          value={formatNumber(result.unchanged_count)}
        />
        <StatCard
          icon={CircleAlert}
          tone={result.failed_count > 0 ? 'danger' : 'neutral'}
          label={isPreview ? 'Not ready' : 'Failed'}
          value={formatNumber(result.failed_count)}
        />
      </FieldRow>
    </FieldRow>
  );
}
