import { useRouter } from 'expo-router';
import Cable from 'lucide-react-native/icons/cable';

import { AssetRow } from '@/components/assets/views/AssetRow';
import { DetailMap } from '@/components/assets/views/DetailMap';
import { Banner } from '@/components/ui/Banner';
import { type Detail, DetailGrid } from '@/components/ui/DetailGrid';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { QueuedPill } from '@/components/ui/QueuedPill';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { faultSourceLabels } from '@/constants/labels';
import { usePermission, useSession } from '@/contexts/SessionContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useFault } from '@/hooks/useFault';
import { useLayout } from '@/hooks/useLayout';
import { useLookups } from '@/hooks/useLookups';
import { useQueuedIds } from '@/hooks/useWriteQueue';
import { formatFaultNumber, joinDetails } from '@/lib/format/text';
import { formatPriority } from '@/lib/tickets/ticketText';
import { isFaultUnresolved } from '@/lib/writes/deriveAssetStatus';
import type { Fault } from '@/types/api';

import { FaultActions } from './FaultActions';
import { FaultNotes } from './FaultNotes';
import { FaultStatusPill } from './FaultStatusPill';
import { TicketReferenceRow } from './TicketReferenceRow';
import { UndoReportButton } from './UndoReportButton';

/** Why the screen was opened: a repeated report, or Add note after a report. */
export type FaultPrompt = 'duplicate' | 'note';

interface FaultDetailScreenProps {
  faultId: string;
  prompt?: FaultPrompt;
  hasBackButton?: boolean;
}

export function FaultDetailScreen({ faultId, prompt, hasBackButton }: FaultDetailScreenProps) {
  const router = useRouter();
  const { getFaultLabel } = useLookups();
  const canManageFaults = usePermission('manage_faults');
  const { user } = useSession();
  const queuedIds = useQueuedIds();
  const faultQuery = useFault(faultId);
  const fault = faultQuery.data;
  if (!fault) {
    return <PendingScreen title="Fault" hasBackButton={hasBackButton} query={faultQuery} />;
  }

  const isQueued = queuedIds.has(fault.id);
  const canManage = canManageFaults && isFaultUnresolved(fault) && !isQueued;
  const isOwnReport = fault.raised_by === user.id && fault.notes.every((note) => note.created_by === user.id);
  const canUndo = fault.status === 'open' && isOwnReport;
  const actions = canManage ? (
    <FaultActions faults={[fault]} />
  ) : (
    canUndo && <UndoReportButton fault={fault} />
  );
  return (
    <Screen
      title={getFaultLabel(fault.fault_code_id)}
      subtitle={joinDetails(formatFaultNumber(fault.number), fault.asset.reference, fault.asset.street)}
      titleAccessory={
        <>
          <FaultStatusPill status={fault.status} />
          {isQueued && <QueuedPill />}
        </>
      }
      background="surface"
      hasBackButton={hasBackButton}
      onRefresh={faultQuery.refetch}
      footer={!fault.cable_fault_id && actions}
    >
      {(prompt === 'duplicate' || fault.id !== faultId) && (
        <Banner
          tone="warning"
          title="Already reported"
          message="This is the existing fault. Add a note if you know more."
        />
      )}
      {!!fault.cable_fault_id && (
        <Banner
          tone="warning"
          icon={Cable}
          message="Part of a cable fault."
          action={{ label: 'View', onPress: () => router.push(`/cable-fault/${fault.cable_fault_id}`) }}
        />
      )}
      {fault.review_reason && (
        <Banner tone="warning" message="This report arrived after its author was deactivated." />
      )}
      {!!fault.cancel_reason && (
        <Banner tone="neutral" title="Reason for cancelling" message={fault.cancel_reason} />
      )}
      <DetailMap assets={[fault.asset]} />
      <FaultFacts fault={fault} />
      {fault.ticket && (
        <Section title="Repair">
          <TicketReferenceRow ticket={fault.ticket} />
        </Section>
      )}
      <Section title="Asset">
        <AssetRow asset={fault.asset} hasChevron onPress={() => router.push(`/asset/${fault.asset_id}`)} />
      </Section>
      <FaultNotes key={faultId} fault={fault} startsWithPrompt={prompt === 'note'} />
    </Screen>
  );
}

function FaultFacts({ fault }: { fault: Fault }) {
  const { isWide } = useLayout();
  const { getUserName } = useLookups();
  const { formatDateTime } = useDateFormat();
  const details: Detail[] = [
    { label: 'Priority', value: formatPriority(fault.priority) },
    { label: 'Source', value: faultSourceLabels[fault.source] },
    { label: 'Reported', value: formatDateTime(fault.raised_at) },
    { label: 'Logged by', value: getUserName(fault.raised_by) },
  ];
  if (fault.fixed_at) {
    details.push({ label: 'Fixed', value: formatDateTime(fault.fixed_at) });
  }
  return <DetailGrid details={details} columnCount={isWide ? 'auto' : 2} />;
}
