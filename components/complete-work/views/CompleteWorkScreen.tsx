import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactNode, useState } from 'react';

import { ticketErrorMessages } from '@/components/tickets/data/ticketMessages';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useTicket } from '@/hooks/useTicket';
import { createWorkDraft, type WorkDraft } from '@/lib/work/workDraft';
import type { Ticket } from '@/types/api';

import { useStartTicket } from '../data/useStartTicket';
import { useWorkAssets } from '../data/useWorkAssets';
import { useStoredWorkDraft } from '../data/useWorkDraftStorage';
import { CompleteWorkForm } from './CompleteWorkForm';

/** Loads the ticket, then its draft, then its assets. The form takes its initial values from all three. */
export function CompleteWorkScreen({ ticketId }: { ticketId: string }) {
  const query = useTicket(ticketId);
  const ticket = useLastDefined(query.data);
  return ticket ? (
    <DraftLoader ticket={ticket} />
  ) : (
    <FallbackScreen>
      <QueryContent query={query} errorMessages={ticketErrorMessages}>
        {() => null}
      </QueryContent>
    </FallbackScreen>
  );
}

function DraftLoader({ ticket }: { ticket: Ticket }) {
  useStartTicket(ticket);
  const { draft, isLoading } = useStoredWorkDraft(ticket);
  return isLoading ? <FallbackScreen /> : <AssetLoader ticket={ticket} storedDraft={draft} />;
}

function AssetLoader({ ticket, storedDraft }: { ticket: Ticket; storedDraft: WorkDraft | undefined }) {
  const { createId } = useDependencies();
  const assets = useLastDefined(useWorkAssets(ticket, storedDraft));
  const [initialDraft] = useState(() => {
    const outstandingIds = ticket.assets.filter((asset) => !asset.done_at).map((asset) => asset.id);
    return storedDraft ?? createWorkDraft(createId(), outstandingIds);
  });

  if (!assets) {
    return <FallbackScreen />;
  }
  if (assets.length === 0) {
    const title = ticket.status === 'cancelled' ? 'This ticket was cancelled' : 'This ticket is complete';
    return (
      <FallbackScreen>
        <EmptyState icon={ClipboardCheck} title={title} message="There is no more work to record on it." />
      </FallbackScreen>
    );
  }
  return (
    <CompleteWorkForm
      ticket={ticket}
      assets={assets}
      initialDraft={initialDraft}
      hasStoredDraft={!!storedDraft}
    />
  );
}

function FallbackScreen({ children = <Skeleton /> }: { children?: ReactNode }) {
  return (
    <Screen title="Complete work" layout="form" background="surface" hasBackButton>
      {children}
    </Screen>
  );
}

/** Keeps the form mounted when its data leaves the cache or is being loaded again. */
function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
