import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { formatCount } from '@/lib/format/numbers';
import type { AssetSummary } from '@/types/api';

interface OmittedEntriesDialogProps {
  /** The unticked assets for which the user has entered work. */
  assets: AssetSummary[];
  onConfirm: () => void;
  onClose: () => void;
}

export function OmittedEntriesDialog({ assets, onConfirm, onClose }: OmittedEntriesDialogProps) {
  const subject = assets.length === 1 ? assets[0].reference : formatCount(assets.length, 'unticked asset');
  return (
    <ConfirmDialog
      title={`Submit without ${subject}?`}
      message={`The details and photos that you entered for ${subject} will be deleted.`}
      confirmLabel="Submit"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
      onCancel={onClose}
    />
  );
}
