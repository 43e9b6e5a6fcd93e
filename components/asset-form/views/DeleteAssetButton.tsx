import { DeleteButton } from '@/components/ui/DeleteButton';
import { useApi } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useInvalidateTopics } from '@/hooks/useInvalidateTopics';
import { formatTicketNumber } from '@/lib/format/text';
import type { ErrorMessages } from '@/services/api/describeError';
import type { Asset } from '@/types/api';

const errorMessages: ErrorMessages = {
  open_tickets: ({ ticket_numbers = [] }) =>
    `An asset with open tickets cannot be deleted. Complete or cancel ${ticket_numbers.map(formatTicketNumber).join(', ')} first.`,
  not_found: 'This asset has not reached the server yet. Try again once it has synced.',
};

export function DeleteAssetButton({ asset, onDeleted }: { asset: Asset; onDeleted: () => void }) {
  const api = useApi();
  const invalidateTopics = useInvalidateTopics();
  const { showToast } = useToast();

  async function deleteAsset(): Promise<void> {
    await api.delete('/assets/{id}', { path: { id: asset.id } });
    void invalidateTopics('assets', 'faults', 'claims', 'lookups');
    showToast({ message: `${asset.reference} deleted`, tone: 'success' });
    onDeleted();
  }

  return (
    <DeleteButton
      label="Delete asset"
      confirmTitle={`Delete ${asset.reference}?`}
      confirmMessage="It will leave the map and its open faults will be cancelled. Its history is kept. This cannot be undone."
      onDelete={deleteAsset}
      errorMessages={errorMessages}
    />
  );
}
