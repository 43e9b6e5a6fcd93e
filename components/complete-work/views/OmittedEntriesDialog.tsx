import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { formatCount } from '@/lib/format/numbers';
import type { AssetSummary } from '@/types/api';

interface OmittedEntriesDialogProps {
  /** The assets whose own entries are unticked or overridden by "Same for all". */
  assets: AssetSummary[];
  onConfirm: () => void;
  onClose: () => void;
}

export function OmittedEntriesDialog({ assets, onConfirm, onClose }: OmittedEntriesDialogProps) {
  const subject = assets.length === 1 ? assets[0].reference : formatCount(assets.length, 'asset');
  return (
    <ConfirmDialog
      title={`Leave out the entry for ${subject}?`}
      message={`The details and photos that you entered separately for ${subject} will be deleted.`}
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
