import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { CableFaultDetailScreen } from '@/components/cable-faults/views/CableFaultDetailScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import type { RecordCardState } from '@/components/ui/RecordCard';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/Section';
import { SelectionButtons } from '@/components/ui/SelectionButtons';
import { SplitView } from '@/components/ui/SplitView';
import { usePermission } from '@/contexts/SessionContext';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';
import { useIdSelection } from '@/hooks/useIdSelection';
import { useLayout } from '@/hooks/useLayout';
import { useOpenItem } from '@/hooks/useOpenItem';
import { useQueuedFaults } from '@/hooks/useQueuedFaults';
import { formatNumber } from '@/lib/format/numbers';

import { type FaultFilter, useFaultList } from '../data/faultQueries';
import { buildFaultRows, type FaultItemRow, type FaultRow } from '../data/faultRows';
import { FaultActions } from './FaultActions';
import { FaultCard } from './FaultCard';
import { FaultDetailScreen } from './FaultDetailScreen';
import { FaultFilters } from './FaultFilters';
import { FaultSelectionPane } from './FaultSelectionPane';

export function FaultsView({ segmentControl }: { segmentControl: ReactNode }) {
  const router = useRouter();
  const { isTablet } = useLayout();
  const canManageFaults = usePermission('manage_faults');
  const selection = useIdSelection();
  const [filter, setFilter] = useState<FaultFilter>({});
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText) || undefined;
  const query = { ...filter, search };
  const isFiltered = Object.values(query).some(Boolean);

  const faultList = useFaultList(query);
  const queuedFaults = useQueuedFaults();
  const rows = buildFaultRows(faultList.data, isFiltered ? [] : queuedFaults);
  const [openRow, setOpenRow] = useOpenItem(
    rows?.find((row) => row.type === 'fault'),
    JSON.stringify(query),
  );
  const selectableFaults =
    faultList.data?.filter((fault) => fault.status === 'open' && !fault.cable_fault) ?? [];
  const selectedFaults = selectableFaults.filter(({ id }) => selection.selectedIds?.has(id));

  function getCardState(row: FaultItemRow): RecordCardState {
    if (selection.selectedIds) {
      const isSelectable = selectableFaults.some(({ id }) => id === row.id);
      return isSelectable
        ? { isChecked: selection.selectedIds.has(row.id), onPress: () => selection.toggleId(row.id) }
        : {};
    }
    if (isTablet) {
      return { isSelected: row.id === openRow?.id, onPress: () => setOpenRow(row) };
    }
    const cableFaultId = row.fault.cable_fault_id;
    return { onPress: () => router.push(cableFaultId ? `/cable-fault/${cableFaultId}` : `/fault/${row.id}`) };
  }

  function renderRow(row: FaultRow) {
    if (row.type === 'header') {
      return <SectionHeader title={row.id} color={row.isUrgent ? 'danger' : undefined} isInList />;
    }
    return <FaultCard fault={row.fault} {...getCardState(row)} />;
  }

  return (
    <SplitView
      list={
        <Screen
          title="Faults"
          subtitle={selection.selectedIds && `${formatNumber(selectedFaults.length)} selected`}
          layout="fill"
          actions={
            canManageFaults && (
              <SelectionButtons selection={selection} selectableIds={selectableFaults.map(({ id }) => id)} />
            )
          }
          toolbar={
            <>
              {segmentControl}
              <SearchField
                placeholder="Number, reference or street"
                value={searchText}
                onChangeText={setSearchText}
              />
              <FaultFilters filter={filter} onChange={setFilter} />
            </>
          }
          footer={
            selection.selectedIds && <FaultActions faults={selectedFaults} onDone={selection.endSelection} />
          }
        >
          <PagedList
            query={{ ...faultList, data: rows }}
            renderItem={renderRow}
            getKey={({ id }) => id}
            getItemType={({ type }) => type}
            emptyState={<NoFaults isFiltered={isFiltered} />}
          />
        </Screen>
      }
      detail={
        selection.selectedIds ? <FaultSelectionPane faults={selectedFaults} /> : <FaultPane row={openRow} />
      }
    />
  );
}

function FaultPane({ row }: { row: FaultItemRow | undefined }) {
  if (!row) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="neutral"
        title="No fault selected"
        message="A fault’s details, notes and repair appear here."
      />
    );
  }
  const cableFaultId = row.fault.cable_fault_id;
  return cableFaultId ? (
    <CableFaultDetailScreen cableFaultId={cableFaultId} />
  ) : (
    <FaultDetailScreen faultId={row.id} />
  );
}

function NoFaults({ isFiltered }: { isFiltered: boolean }) {
  const router = useRouter();
  return (
    <EmptyState
      icon={isFiltered ? SearchX : CircleCheck}
      tone={isFiltered ? 'primary' : 'success'}
      title={isFiltered ? 'No matching faults' : 'No unresolved faults'}
      message="To report one, find the asset on the map and tap Report fault."
    >
      <Button label="Go to the map" variant="secondary" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}
