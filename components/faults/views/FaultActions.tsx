import { useRouter } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { OnlineButtonBar } from '@/components/ui/OnlineButtonBar';
import type { Fault } from '@/types/api';

import { CancelFaultsDialog } from './CancelFaultsDialog';

/** What a supervisor can do with unresolved faults. onDone follows a cancellation or the opening of the ticket form. */
export function FaultActions({ faults, onDone }: { faults: Fault[]; onDone?: () => void }) {
  const router = useRouter();
  const [isCancelling, setIsCancelling] = useState(false);
  const unticketedAssetIds = [
    ...new Set(faults.filter(({ status }) => status === 'open').map(({ asset_id }) => asset_id)),
  ];
  const isSingle = faults.length === 1;
  const ticketId = isSingle ? faults[0].ticket?.id : undefined;

  function openTicketForm(): void {
    router.push(`/ticket/new?assetIds=${unticketedAssetIds.join(',')}`);
    onDone?.();
  }

  return (
    <>
      <OnlineButtonBar>
        <Button
          label={isSingle ? 'Cancel fault' : 'Cancel faults'}
          variant="secondary"
          disabled={faults.length === 0}
          onPress={() => setIsCancelling(true)}
        />
        {ticketId && unticketedAssetIds.length === 0 ? (
          <Button
            label="View ticket"
            icon={ClipboardList}
            onPress={() => router.push(`/ticket/${ticketId}`)}
          />
        ) : (
          <Button
            label={isSingle ? 'Raise ticket' : 'Raise tickets'}
            icon={ClipboardPlus}
            disabled={unticketedAssetIds.length === 0}
            onPress={openTicketForm}
          />
        )}
      </OnlineButtonBar>
      {isCancelling && (
        <CancelFaultsDialog
          faultIds={faults.map(({ id }) => id)}
          onCancelled={onDone}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
