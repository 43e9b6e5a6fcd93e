import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/Section';
import { spacing } from '@/constants/design/tokens';
import { usePermission } from '@/contexts/SessionContext';
import { formatNumber } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import type { TicketListRow, TicketSection } from '@/lib/tickets/ticketSections';

import type { TicketFilter, TicketView } from '../data/useTicketFilter';
import type { TicketList } from '../data/useTicketList';
import { TicketCard } from './TicketCard';
import { TicketFilterBar } from './TicketFilterBar';
import { UnlistedDraftNotices } from './UnlistedDraftNotices';

const sectionTitles: Record<TicketSection, string> = {
  overdue: 'Overdue',
  today: 'Due today',
  later: 'Later',
  nearest: 'Nearest first',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

const emptyTitles: Record<TicketView, string> = {
  open: 'No open tickets',
  new: 'No unassigned tickets',
  review: 'Nothing to review',
  in_progress: 'No tickets in progress',
  completed: 'No completed tickets',
  cancelled: 'No cancelled tickets',
};

interface TicketListPaneProps {
  filter: TicketFilter;
  list: TicketList;
  selectedId: string | undefined;
  onTicketPress: (id: string) => void;
}

export function TicketListPane({ filter, list, selectedId, onTicketPress }: TicketListPaneProps) {
  const [isSearching, setIsSearching] = useState(false);

  function toggleSearch(): void {
    filter.setSearchText('');
    setIsSearching(!isSearching);
  }

  const renderRow = (row: TicketListRow) =>
    row.type === 'ticket' ? (
      <TicketCard
        ticket={row.ticket}
        origin={filter.origin}
        isSelected={row.id === selectedId}
        onPress={() => onTicketPress(row.id)}
      />
    ) : (
      <View style={styles.sectionHeader}>
        <SectionHeader
          title={joinDetails(sectionTitles[row.id], !!row.count && formatNumber(row.count))}
          color={row.id === 'overdue' ? 'danger' : undefined}
        />
      </View>
    );

  return (
    <Screen
      title="Tickets"
      layout="fill"
      actions={
        <IconButton
          icon={isSearching ? X : Search}
          label={isSearching ? 'Close search' : 'Search tickets'}
          onPress={toggleSearch}
        />
      }
      toolbar={
        <>
          {isSearching && (
            <SearchField
              autoFocus
              placeholder="Number, reference or street"
              value={filter.searchText}
              onChangeText={filter.setSearchText}
            />
          )}
          <TicketFilterBar filter={filter} counts={list.counts} />
          <UnlistedDraftNotices />
          {list.isLimitedToOwn && (
            <Banner icon={CloudOff} message="These are your own tickets. The others need a connection." />
          )}
        </>
      }
    >
      <PagedList
        // A new filter starts at the top.
        key={JSON.stringify(filter.query)}
        query={list.rows}
        renderItem={renderRow}
        getKey={(row) => row.id}
        getItemType={(row) => row.type}
        emptyState={<EmptyTicketList filter={filter} />}
      />
    </Screen>
  );
}

function EmptyTicketList({ filter }: { filter: TicketFilter }) {
  const canManage = usePermission('manage_tickets');

  function clearFilters(): void {
    filter.setSearchText('');
    filter.setAssigneeId(undefined);
  }

  if (filter.query.search || filter.assigneeId) {
    return (
      <EmptyState
        icon={SearchX}
        title="No matching tickets"
        message="Try another status, or clear the filters."
      >
        <Button label="Clear filters" variant="secondary" onPress={clearFilters} />
      </EmptyState>
    );
  }
  const nextStep = canManage
    ? 'Raise tickets from the Faults tab, from an asset or from an area on the map.'
    : 'Tickets appear here when they are assigned to you.';
  return (
    <EmptyState
      icon={ClipboardCheck}
      title={emptyTitles[filter.view]}
      message={filter.view === 'open' ? nextStep : 'Choose another status to see more.'}
    />
  );
}

const styles = StyleSheet.create({ sectionHeader: { paddingTop: spacing.xs } });
