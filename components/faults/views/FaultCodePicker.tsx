import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { toOptions } from '@/components/ui/OptionDialog';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useDialogDiscardPrompt } from '@/components/ui/useDialogDiscardPrompt';
import { faultSourceLabels } from '@/constants/labels';
import { useLookups } from '@/hooks/useLookups';
import { isFaultCodeReportable } from '@/lib/faults/faultCodes';
import { MAX_NOTE_LENGTH } from '@/lib/forms/textSchemas';
import type { FaultCode, FaultSource } from '@/types/api';

import { PriorityPill, priorityTones } from './PriorityPill';

interface FaultCodePickerProps {
  assetReference: string;
  source: FaultSource;
  /** Without it the source is fixed. */
  onSourceChange?: (source: FaultSource) => void;
  onPick: (faultCode: FaultCode, note: string | undefined) => void;
  onClose: () => void;
}

export function FaultCodePicker({
  assetReference,
  source,
  onSourceChange,
  onPick,
  onClose,
}: FaultCodePickerProps) {
  const [note, setNote] = useState('');
  const { discardPrompt, requestClose } = useDialogDiscardPrompt(note.trim() !== '', onClose);
  const faultCodes = useLookups().fault_codes.filter(isFaultCodeReportable);

  return (
    <Dialog
      title="What is wrong?"
      subtitle={assetReference}
      ignoresBackdropPress={note !== ''}
      onClose={requestClose}
    >
      {onSourceChange && (
        <SegmentedControl
          label="Source"
          options={toOptions(faultSourceLabels)}
          value={source}
          onChange={onSourceChange}
        />
      )}
      <TextField
        label="Note"
        placeholder="Optional"
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
      <Section title="Tap a fault to report it">
        {faultCodes.map((faultCode) => (
          <ListRow
            key={faultCode.id}
            title={faultCode.label}
            icon={TriangleAlert}
            tone={priorityTones[faultCode.default_priority]}
            trailing={<PriorityPill priority={faultCode.default_priority} />}
            onPress={() => onPick(faultCode, note.trim() || undefined)}
          />
        ))}
      </Section>
      {discardPrompt}
    </Dialog>
  );
}
