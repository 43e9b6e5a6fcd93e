import { useRouter } from 'expo-router';
import Cable from 'lucide-react-native/icons/cable';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';

import { ReportFaultButton } from '@/components/faults/views/ReportFaultButton';
import { useFixNow } from '@/components/tickets/data/useFixNow';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ButtonBar } from '@/components/ui/ButtonBar';
import { spacing } from '@/constants/design/tokens';
import { useSession } from '@/contexts/SessionContext';
import { useOwnTickets } from '@/hooks/useOwnTickets';
import { listTicketableFaults } from '@/lib/tickets/ticketRules';
import type { Asset, AssetSummary } from '@/types/api';

interface AssetActionsProps {
  asset: AssetSummary & Pick<Asset, 'unresolved_faults' | 'open_tickets'>;
}

export function AssetActions({ asset }: AssetActionsProps) {
  const router = useRouter();
  const { permissions } = useSession();
  const fixNow = useFixNow();
  const { data: ownTickets = [] } = useOwnTickets();

  if (asset.status === 'removed') {
    return <Banner tone="neutral" message="This asset has been deleted. Its history is kept." />;
  }

  const cableFaultId = asset.unresolved_faults.find((fault) => fault.cable_fault_id)?.cable_fault_id;
  const hasUnticketedFault = listTicketableFaults(asset).length > 0;
  const ownTicket = asset.open_tickets.find((ticket) => ownTickets.some(({ id }) => id === ticket.id));
  const buttons: ButtonProps[] = [];
  if (ownTicket) {
    buttons.push({
      label: 'Complete work',
      icon: Wrench,
      onPress: () => router.push(`/ticket/complete/${ownTicket.id}`),
    });
  } else if (hasUnticketedFault && permissions.includes('complete_work')) {
    buttons.push({ label: 'Fix now', icon: Wrench, onPress: () => fixNow(asset.id) });
  }
  if (permissions.includes('manage_tickets')) {
    // The server raises no second ticket for an asset without a new fault.
    const coveringTicket = hasUnticketedFault ? undefined : asset.open_tickets.at(0);
    buttons.push(
      coveringTicket
        ? {
            label: 'View ticket',
            icon: ClipboardList,
            onPress: () => router.push(`/ticket/${coveringTicket.id}`),
          }
        : {
            label: 'Raise ticket',
            icon: ClipboardPlus,
            onPress: () => router.push(`/ticket/new?assetIds=${asset.id}`),
          },
    );
  }
  if (permissions.includes('edit_assets')) {
    buttons.push({ label: 'Edit', icon: Pencil, onPress: () => router.push(`/asset/edit/${asset.id}`) });
  }

  return (
    <View style={styles.actions}>
      {!!cableFaultId && (
        <Banner
          tone="warning"
          icon={Cable}
          message="A cable fault has cut its supply."
          action={{ label: 'View', onPress: () => router.push(`/cable-fault/${cableFaultId}`) }}
        />
      )}
      <ReportFaultButton key={asset.id} asset={asset} />
      {buttons.length > 0 && (
        <ButtonBar>
          {buttons.map((button) => (
            <Button key={button.label} variant="secondary" style={styles.button} {...button} />
          ))}
        </ButtonBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  button: { paddingHorizontal: spacing.sm, borderWidth: 0 },
});
