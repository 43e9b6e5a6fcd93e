import { useRouter } from 'expo-router';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Pencil from 'lucide-react-native/icons/pencil';

import { AssetRow } from '@/components/assets/views/AssetRow';
import { DetailMap } from '@/components/assets/views/DetailMap';
import { TicketReferenceRow } from '@/components/faults/views/TicketReferenceRow';
import { Button } from '@/components/ui/Button';
import { buildOptionalDetail, DetailGrid } from '@/components/ui/DetailGrid';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { IconButton } from '@/components/ui/IconButton';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePermission } from '@/contexts/SessionContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatNumber } from '@/lib/format/numbers';
import { formatCableFaultNumber, joinDetails } from '@/lib/format/text';

import { useCableFault } from '../data/cableFaultQueries';
import { formatDaysOpen } from '../data/cableFaultText';
import { CableFaultActions } from './CableFaultActions';
import { CableFaultStatusPill } from './CableFaultStatusPill';
import { StatusSteps } from './StatusSteps';

interface CableFaultDetailScreenProps {
  cableFaultId: string;
  hasBackButton?: boolean;
}

export function CableFaultDetailScreen({ cableFaultId, hasBackButton }: CableFaultDetailScreenProps) {
  const router = useRouter();
  const { now, formatDateTime } = useDateFormat();
  const canManage = usePermission('manage_cable_faults');
  const cableFaultQuery = useCableFault(cableFaultId);
  const cableFault = cableFaultQuery.data;
  if (!cableFault) {
    return <PendingScreen title="Cable fault" hasBackButton={hasBackButton} query={cableFaultQuery} />;
  }

  const isEditable = canManage && cableFault.status !== 'closed';
  return (
    <Screen
      title="Cable fault"
      subtitle={joinDetails(formatCableFaultNumber(cableFault.number), cableFault.street)}
      titleAccessory={<CableFaultStatusPill status={cableFault.status} />}
      actions={
        isEditable && (
          <IconButton
            icon={Pencil}
            label="Edit cable fault"
            variant="soft"
            onPress={() => router.push(`/cable-fault/edit/${cableFaultId}`)}
          />
        )
      }
      background="surface"
      hasBackButton={hasBackButton}
      onRefresh={cableFaultQuery.refetch}
      footer={isEditable && <CableFaultActions key={cableFaultId} cableFault={cableFault} />}
    >
      <StatusSteps status={cableFault.status} />
      <DetailMap assets={cableFault.assets} />
      <DetailGrid
        columnCount={2}
        details={[
          { label: 'Reported', value: formatDateTime(cableFault.raised_at) },
          {
            label: cableFault.closed_at ? 'Time to close' : 'Time since reported',
            value: formatDaysOpen(cableFault, now),
          },
          { ...buildOptionalDetail('Suspected section', cableFault.section_note), columnSpan: 2 },
          { ...buildOptionalDetail('Supply authority reference', cableFault.authority_ref), columnSpan: 2 },
        ]}
      />
      <Section
        title="Tickets"
        action={
          isEditable && (
            <Button
              label="Raise ticket"
              variant="ghost"
              icon={ClipboardPlus}
              onPress={() => router.push(`/ticket/new?cableFaultId=${cableFaultId}`)}
            />
          )
        }
      >
        {cableFault.tickets.length === 0 && <Text color="secondary">No crew has been sent.</Text>}
        <ExpandableList
          items={cableFault.tickets}
          renderItem={(ticket) => <TicketReferenceRow key={ticket.id} ticket={ticket} />}
        />
      </Section>
      <Section title={`Affected assets · ${formatNumber(cableFault.asset_count)}`}>
        <ExpandableList
          items={cableFault.assets}
          renderItem={(asset) => (
            <AssetRow
              key={asset.id}
              asset={asset}
              hasChevron
              hasDivider
              onPress={() => router.push(`/asset/${asset.id}`)}
            />
          )}
        />
      </Section>
    </Screen>
  );
}
