import { skipToken, useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import LassoSelect from 'lucide-react-native/icons/lasso-select';

import { useSelectedAssets } from '@/components/selection/data/useSelectedAssets';
import { EmptyState } from '@/components/ui/EmptyState';
import { type LoadableQuery, QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useApi } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useAssets } from '@/hooks/useAssets';
import { useGoBack } from '@/hooks/useGoBack';
import { formatCount } from '@/lib/format/numbers';
import { formatTicketNumber, joinDetails } from '@/lib/format/text';
import type { AssetSummary, CreatedTickets } from '@/types/api';

import { RaiseTicketsForm } from './RaiseTicketsForm';

/** With neither property, the tickets are for the map's selection. */
interface RaiseTicketsScreenProps {
  assetIds?: string[];
  cableFaultId?: string;
}

export function RaiseTicketsScreen(props: RaiseTicketsScreenProps) {
  const router = useRouter();
  const goBack = useGoBack();
  const { haptics } = useDependencies();
  const { showToast } = useToast();
  const assets = useTargetAssets(props);

  function handleCreated({ items, skipped_count }: CreatedTickets): void {
    const onlyTicket = items.length === 1 ? items[0] : undefined;
    const subject = onlyTicket
      ? `Ticket ${formatTicketNumber(onlyTicket.number)}`
      : formatCount(items.length, 'ticket');
    haptics.signalSuccess();
    showToast({
      tone: 'success',
      message: joinDetails(
        `${subject} raised`,
        skipped_count > 0 && `${formatCount(skipped_count, 'asset')} skipped`,
      ),
      actions: onlyTicket && [{ label: 'View', onPress: () => router.push(`/ticket/${onlyTicket.id}`) }],
    });
    goBack();
  }

  if (assets.data?.length) {
    return (
      <RaiseTicketsForm assets={assets.data} cableFaultId={props.cableFaultId} onCreated={handleCreated} />
    );
  }
  return (
    <Screen title="Raise tickets" layout="form" background="surface" hasBackButton>
      <QueryContent query={assets}>
        {() => (
          <EmptyState
            icon={LassoSelect}
            title="No assets selected"
            message="Select an area on the map, then choose Raise tickets."
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function useTargetAssets({ assetIds, cableFaultId }: RaiseTicketsScreenProps): LoadableQuery<AssetSummary[]> {
  const api = useApi();
  const selectedAssets = useSelectedAssets();
  const namedAssets = useAssets([...new Set(assetIds)]);
  const cableFaultAssets = useQuery({
    queryKey: ['cable_faults', 'assets', cableFaultId],
    queryFn: cableFaultId
      ? async () => (await api.get('/cable-faults/{id}', { path: { id: cableFaultId } })).assets
      : skipToken,
  });

  if (cableFaultId) {
    return cableFaultAssets;
  }
  return assetIds ? namedAssets : { ...namedAssets, data: selectedAssets };
}
