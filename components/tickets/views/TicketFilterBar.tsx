import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FilterChip } from '@/components/ui/FilterChip';
import { OptionDialog, toOptions } from '@/components/ui/OptionDialog';
import { ticketStatusLabels } from '@/constants/labels';
import { useDependencies } from '@/contexts/DependenciesContext';
import { usePermission } from '@/contexts/SessionContext';
import { useLookups } from '@/hooks/useLookups';
import { countOpenTickets } from '@/lib/tickets/ticketSections';
import type { TicketCounts, TicketSort } from '@/types/api';

import type { TicketFilter, TicketView } from '../data/useTicketFilter';

const viewLabels: Record<TicketView, string> = { ...ticketStatusLabels, open: 'Open', review: 'To review' };

const sortLabels: Record<TicketSort, string> = { due_at: 'By due date', distance: 'By distance' };

interface TicketFilterBarProps {
  filter: TicketFilter;
  counts: TicketCounts | undefined;
}

export function TicketFilterBar({ filter, counts }: TicketFilterBarProps) {
  const { openSettings } = useDependencies();
  const canManage = usePermission('manage_tickets');
  // Deactivated users stay in the list, so that their tickets can be found and reassigned.
  const assigneeOptions = useLookups()
    .users.filter((user) => user.role !== 'clerk')
    .map((user) => ({
      value: user.id,
      label: user.display_name,
      description: user.active ? undefined : 'Deactivated',
    }));
  const hasReviewChip = canManage && (filter.view === 'review' || !!counts?.needs_review_count);

  const renderViewChip = (view: TicketView, count?: number) => (
    <Chip
      label={viewLabels[view]}
      count={count}
      isSelected={filter.view === view}
      onPress={() => filter.setView(view)}
    />
  );

  return (
    <View>
      <ChipRow>
        {renderViewChip('open', counts && countOpenTickets(counts))}
        {canManage && renderViewChip('new', counts?.new_count)}
        {hasReviewChip && renderViewChip('review', counts?.needs_review_count)}
        {renderViewChip('in_progress', counts?.in_progress_count)}
        {renderViewChip('completed')}
        {renderViewChip('cancelled')}
      </ChipRow>
      <ChipRow>
        <SortChip filter={filter} />
        {canManage && (
          <FilterChip
            label="Assigned to"
            allLabel="Anyone"
            options={assigneeOptions}
            value={filter.assigneeId}
            onChange={filter.setAssigneeId}
          />
        )}
      </ChipRow>
      {filter.locationStatus === 'denied' && (
        <Banner
          tone="warning"
          message="Allow location access to sort by distance."
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      )}
      {filter.locationStatus === 'unavailable' && (
        <Banner
          tone="warning"
          message="Your position could not be found."
          action={{ label: 'Try again', onPress: () => filter.setSort('distance') }}
        />
      )}
    </View>
  );
}

function SortChip({ filter }: { filter: TicketFilter }) {
  const [isOpen, setIsOpen] = useState(false);
  const sort = filter.query.sort ?? 'due_at';
  return (
    <>
      <Chip
        label={filter.locationStatus === 'locating' ? 'Finding your position…' : sortLabels[sort]}
        icon={ArrowUpDown}
        isHighlighted={sort === 'distance'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title="Sort tickets"
          options={toOptions(sortLabels)}
          value={sort}
          onSelect={filter.setSort}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
