import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDialog } from '@/components/ui/FormDialog';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLookups } from '@/hooks/useLookups';
import { componentSchema, toComponentDraft } from '@/lib/forms/componentSchema';
import type { ComponentInput } from '@/types/api';

import { ComponentFields } from './ComponentFields';

const dialogSchema = z.object({ draft: componentSchema, isReplacement: z.boolean() });

const modeOptions = [
  { value: false, label: 'Correct its details' },
  { value: true, label: 'Replace it' },
];

interface ComponentDialogProps {
  /** Without one, the dialog adds a component. */
  component: ComponentInput | undefined;
  canReplace: boolean;
  onSave: (input: ComponentInput, isReplacement: boolean) => void;
  onClose: () => void;
}

export function ComponentDialog({ component, canReplace, onSave, onClose }: ComponentDialogProps) {
  const { component_suggestions } = useLookups();
  const { today } = useDateFormat();
  const initialDraft = toComponentDraft(component);
  const form = useForm({
    resolver: zodResolver(dialogSchema),
    defaultValues: { draft: initialDraft, isReplacement: false },
  });
  const { control, formState } = form;
  const { value: draft, onChange: setDraft } = useController({ control, name: 'draft' }).field;
  const { value: isReplacement, onChange: setIsReplacement } = useController({
    control,
    name: 'isReplacement',
  }).field;

  function selectMode(isReplacing: boolean): void {
    setIsReplacement(isReplacing);
    setDraft({ ...draft, installed_on: isReplacing ? today : initialDraft.installed_on });
  }

  return (
    <FormDialog
      title={component?.kind ?? 'New component'}
      submitLabel="Save component"
      form={form}
      onSubmit={(values) => onSave(values.draft, values.isReplacement)}
      onClose={onClose}
    >
      {canReplace && (
        <SegmentedControl label="Change" options={modeOptions} value={isReplacement} onChange={selectMode} />
      )}
      <ComponentFields
        value={draft}
        onChange={setDraft}
        suggestions={component_suggestions}
        errors={formState.errors.draft}
      />
    </FormDialog>
  );
}
