import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';

export function DiscardDraftButton({ onDiscard }: { onDiscard: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label="Discard draft" variant="soft" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Discard this draft?"
          message="Its details and photos will be deleted from this device."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            onDiscard();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
