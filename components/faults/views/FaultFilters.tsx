import { Chip, ChipRow } from '@/components/ui/Chip';
import { FilterChip } from '@/components/ui/FilterChip';
import { toOptions } from '@/components/ui/OptionDialog';
import { faultSourceLabels, priorityLabels } from '@/constants/labels';
import { useLookups } from '@/hooks/useLookups';
import type { FaultStatus } from '@/types/api';

import { type FaultFilter, useFaultCounts } from '../data/faultQueries';

export function FaultFilters({
  filter,
  onChange,
}: {
  filter: FaultFilter;
  onChange: (filter: FaultFilter) => void;
}) {
  const counts = useFaultCounts();
  const faultCodeOptions = useLookups().fault_codes.map(({ id, label }) => ({ value: id, label }));
  const statusChips: { status?: FaultStatus; label: string; count?: number }[] = [
    { label: 'Unresolved', count: counts && counts.open_count + counts.ticketed_count },
    { status: 'open', label: 'No ticket', count: counts?.open_count },
    { status: 'ticketed', label: 'Ticketed', count: counts?.ticketed_count },
    { status: 'fixed', label: 'Fixed' },
    { status: 'cancelled', label: 'Cancelled' },
  ];

  return (
    <ChipRow>
      {statusChips.map(({ status, label, count }) => (
        <Chip
          key={label}
          label={label}
          count={count}
          isSelected={filter.status === status}
          onPress={() => onChange({ ...filter, status })}
        />
      ))}
      <FilterChip
        label="Priority"
        allLabel="Any priority"
        options={toOptions(priorityLabels)}
        value={filter.priority}
        onChange={(priority) => onChange({ ...filter, priority })}
      />
      <FilterChip
        label="Fault"
        allLabel="Any fault"
        options={faultCodeOptions}
        value={filter.fault_code_id}
        onChange={(fault_code_id) => onChange({ ...filter, fault_code_id })}
      />
      <FilterChip
        label="Source"
        allLabel="Any source"
        options={toOptions(faultSourceLabels)}
        value={filter.source}
        onChange={(source) => onChange({ ...filter, source })}
      />
    </ChipRow>
  );
}
