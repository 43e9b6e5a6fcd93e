import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { usePermission } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { STORAGE_FAILURE_MESSAGE, useEnqueueWrite } from '@/hooks/useWriteQueue';
import { isTicketOpen } from '@/lib/tickets/ticketRules';
import type { Ticket } from '@/types/api';

import { AssignTicketDialog } from './AssignTicketDialog';
import { CancelTicketDialog } from './CancelTicketDialog';
import { EditTicketDialog } from './EditTicketDialog';

/** The state of a dialog for an online-only action. Offline, opening it explains that instead. */
function useOnlineDialog(): { isOpen: boolean; open: () => void; close: () => void } {
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    open: () =>
      isOnline
        ? setIsOpen(true)
        : showToast({ tone: 'warning', message: 'Changing a ticket needs a connection.' }),
    close: () => setIsOpen(false),
  };
}

export function EditTicketButton({ ticket }: { ticket: Ticket }) {
  const canEdit = usePermission('manage_tickets') && isTicketOpen(ticket);
  const editDialog = useOnlineDialog();
  return (
    <>
      {canEdit && <IconButton icon={Pencil} label="Edit ticket" variant="soft" onPress={editDialog.open} />}
      {editDialog.isOpen && <EditTicketDialog ticket={ticket} onClose={editDialog.close} />}
    </>
  );
}

/** The footer of an open ticket. */
export function TicketActions({ ticket }: { ticket: Ticket }) {
  const router = useRouter();
  const enqueueWrite = useEnqueueWrite();
  const { showToast } = useToast();
  const canManage = usePermission('manage_tickets');
  const cancelDialog = useOnlineDialog();
  const assignDialog = useOnlineDialog();

  function markNotStarted(): void {
    enqueueWrite({ kind: 'unstart_ticket', payload: { ticket_id: ticket.id } }).catch(() =>
      showToast({ tone: 'danger', message: STORAGE_FAILURE_MESSAGE }),
    );
  }

  return (
    <Row wraps>
      {canManage && (
        <>
          <Button
            label="Cancel ticket"
            variant="secondary"
            onPress={cancelDialog.open}
            style={styles.secondaryButton}
          />
          <Button
            label={ticket.assignee_id ? 'Reassign' : 'Assign'}
            icon={User}
            variant="secondary"
            onPress={assignDialog.open}
            style={styles.secondaryButton}
          />
        </>
      )}
      {ticket.status === 'in_progress' && (
        <Button
          label="Not started"
          variant="secondary"
          onPress={markNotStarted}
          style={styles.secondaryButton}
        />
      )}
      <Button
        label="Complete work"
        icon={Wrench}
        onPress={() => router.navigate(`/ticket/complete/${ticket.id}`)}
        style={styles.mainButton}
      />
      {cancelDialog.isOpen && <CancelTicketDialog ticket={ticket} onClose={cancelDialog.close} />}
      {assignDialog.isOpen && <AssignTicketDialog ticket={ticket} onClose={assignDialog.close} />}
    </Row>
  );
}

const styles = StyleSheet.create({ secondaryButton: { flexGrow: 1 }, mainButton: { flexGrow: 8 } });
