import { TextPromptDialog } from '@/components/ui/TextPromptDialog';
import { useApi } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useInvalidateTopics } from '@/hooks/useInvalidateTopics';
import { formatCount } from '@/lib/format/numbers';
import { noteSchema } from '@/lib/tickets/ticketSchemas';

interface CancelFaultsDialogProps {
  faultIds: string[];
  onCancelled?: () => void;
  onClose: () => void;
}

const errorMessages = {
  fault_resolved: 'A fault has already been fixed, so nothing was cancelled.',
  fault_in_cable_fault: 'A fault belongs to a cable fault. Take its asset off the cable fault instead.',
};

export function CancelFaultsDialog({ faultIds, onCancelled, onClose }: CancelFaultsDialogProps) {
  const api = useApi();
  const invalidateTopics = useInvalidateTopics();
  const { showToast } = useToast();
  const faultCountText = formatCount(faultIds.length, 'fault');

  async function cancelFaults(reason: string): Promise<void> {
    await api.post('/faults/cancel', { body: { fault_ids: faultIds, reason } });
    showToast({ message: `${faultCountText} cancelled` });
    onCancelled?.();
    void invalidateTopics('faults', 'assets', 'tickets', 'claims');
  }

  return (
    <TextPromptDialog
      title={`Cancel ${faultCountText}?`}
      field={{ label: 'Reason', placeholder: 'For example, found working on inspection', multiline: true }}
      schema={noteSchema.min(1, 'Give a reason.')}
      submitLabel={`Cancel ${faultCountText}`}
      cancelLabel="Keep open"
      isDestructive
      errorMessages={errorMessages}
      onSubmit={cancelFaults}
      onClose={onClose}
    />
  );
}
