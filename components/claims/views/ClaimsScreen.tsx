import { useRouter } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChip } from '@/components/ui/FilterChip';
import { ListRow } from '@/components/ui/ListRow';
import { toOptions } from '@/components/ui/OptionDialog';
import { PagedList } from '@/components/ui/PagedList';
import type { RecordCardState } from '@/components/ui/RecordCard';
import { Screen } from '@/components/ui/Screen';
import { SelectionButtons } from '@/components/ui/SelectionButtons';
import { SplitView } from '@/components/ui/SplitView';
import { claimStatusLabels } from '@/constants/labels';
import { usePermission } from '@/contexts/SessionContext';
import { useIdSelection } from '@/hooks/useIdSelection';
import { useLayout } from '@/hooks/useLayout';
import { useLookups } from '@/hooks/useLookups';
import { useOpenItem } from '@/hooks/useOpenItem';
import { formatCount, formatMoney, formatNumber } from '@/lib/format/numbers';

import { groupClaimsByComponent } from '../data/claimGroups';
import { type ClaimFilter, useClaimList, useClaimSummary } from '../data/claimQueries';
import { ClaimActions, isUndecided } from './ClaimActions';
import { ClaimDetailScreen } from './ClaimDetailScreen';
import { ClaimGroupCards } from './ClaimGroupCards';

export function ClaimsScreen() {
  const router = useRouter();
  const { isTablet } = useLayout();
  const canDecide = usePermission('decide_claims');
  const selection = useIdSelection();
  const [filter, setFilter] = useState<ClaimFilter>({ status: 'flagged' });
  const claimList = useClaimList(filter);
  const [openId, setOpenId] = useOpenItem(claimList.data?.[0]?.id, JSON.stringify(filter));
  const selectableClaims = claimList.data?.filter(isUndecided) ?? [];
  const selectableIds = selectableClaims.map(({ id }) => id);
  const selectedClaims = selectableClaims.filter(({ id }) => selection.selectedIds?.has(id));

  function getCardState(id: string): RecordCardState {
    if (selection.selectedIds) {
      return selectableIds.includes(id)
        ? { isChecked: selection.selectedIds.has(id), onPress: () => selection.toggleId(id) }
        : {};
    }
    return isTablet
      ? { isSelected: id === openId, onPress: () => setOpenId(id) }
      : { onPress: () => router.push(`/claim/${id}`) };
  }

  return (
    <SplitView
      list={
        <Screen
          title="Claims"
          subtitle={selection.selectedIds && `${formatNumber(selectedClaims.length)} selected`}
          layout="fill"
          hasBackButton={!isTablet}
          actions={canDecide && <SelectionButtons selection={selection} selectableIds={selectableIds} />}
          toolbar={<ClaimFilters filter={filter} onChange={setFilter} />}
          footer={
            selection.selectedIds && (
              <ClaimActions claims={selectedClaims} onDecided={selection.endSelection} />
            )
          }
        >
          <PagedList
            query={{ ...claimList, data: claimList.data && groupClaimsByComponent(claimList.data) }}
            getKey={({ componentId }) => componentId}
            renderItem={(group) => <ClaimGroupCards group={group} getCardState={getCardState} />}
            emptyState={
              <EmptyState
                icon={ShieldCheck}
                title={
                  filter.status ? `No ${claimStatusLabels[filter.status].toLowerCase()} claims` : 'No claims'
                }
                message="A claim is flagged when a fault is reported on a component that is under guarantee."
              />
            }
          />
        </Screen>
      }
      detail={
        selection.selectedIds ? (
          <EmptyState
            icon={ShieldCheck}
            title={`${formatCount(selectedClaims.length, 'claim')} ticked`}
            message="Tick claims in the list to accept or reject them together."
          />
        ) : (
          <ClaimPane claimId={openId} />
        )
      }
    />
  );
}

function ClaimPane({ claimId }: { claimId: string | undefined }) {
  return claimId ? (
    <ClaimDetailScreen claimId={claimId} />
  ) : (
    <EmptyState
      icon={ShieldCheck}
      tone="neutral"
      title="No claim selected"
      message="Its component, guarantee and fault appear here."
    />
  );
}

function ClaimFilters({
  filter,
  onChange,
}: {
  filter: ClaimFilter;
  onChange: (filter: ClaimFilter) => void;
}) {
  const { currency } = useLookups().organisation;
  const summary = useClaimSummary(filter.supplier);
  const supplierOptions =
    summary?.suppliers.filter(Boolean).map((supplier) => ({ value: supplier, label: supplier })) ?? [];
  return (
    <>
      <ListRow
        title={summary ? formatMoney(summary.total_recovered, currency) : '–'}
        subtitle="Total recovered"
        icon={HandCoins}
        tone="success"
        trailing={
          <FilterChip
            label="Supplier"
            allLabel="All suppliers"
            options={supplierOptions}
            value={filter.supplier}
            onChange={(supplier) => onChange({ ...filter, supplier })}
          />
        }
      />
      <ChipRow>
        {toOptions(claimStatusLabels).map(({ value: status, label }) => (
          <Chip
            key={status}
            label={label}
            count={summary?.[`${status}_count`]}
            isSelected={filter.status === status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
        <Chip
          label="All"
          isSelected={!filter.status}
          onPress={() => onChange({ supplier: filter.supplier })}
        />
      </ChipRow>
    </>
  );
}
