import { type ReactNode, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';

interface DialogDiscardPrompt {
  /** Render this inside the dialog. */
  discardPrompt: ReactNode;
  requestClose: () => void;
}

/** Asks before onClose closes a dialog that has unsaved edits. */
export function useDialogDiscardPrompt(isDirty: boolean, onClose: () => void): DialogDiscardPrompt {
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    discardPrompt: isConfirming && (
      <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />
    ),
    requestClose: () => (isDirty ? setIsConfirming(true) : onClose()),
  };
}
