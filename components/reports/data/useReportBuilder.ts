import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createNameSchema } from '@/lib/forms/textSchemas';
import { omitUnavailableFields, restrictToFields } from '@/lib/reports/definition';
import type { ReportDefinition, ReportFieldList, ReportSubject, SavedReport } from '@/types/api';

import { useReportFields } from './useReportFields';

const nameSchema = z.object({ name: createNameSchema('Enter a name.') });

export interface ReportBuilder {
  nameForm: UseFormReturn<z.infer<typeof nameSchema>>;
  fieldsQuery: UseQueryResult<ReportFieldList>;
  /** Once fieldsQuery has data, it names only those fields. */
  definition: ReportDefinition;
  /** True when the chosen asset type lacks a field that was in use. */
  hasOmittedFields: boolean;
  isDirty: boolean;
  updateDefinition: (changes: Partial<ReportDefinition>) => void;
  selectSubject: (subject: ReportSubject) => void;
}

export function useReportBuilder(template: SavedReport | undefined): ReportBuilder {
  const nameForm = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: template?.name ?? '' },
  });
  const [initialDraft] = useState<ReportDefinition>(
    template ? omitUnavailableFields(template) : { subject: 'assets' },
  );
  const [draft, setDraft] = useState(initialDraft);
  const fieldsQuery = useReportFields(draft);
  const definition = fieldsQuery.data ? restrictToFields(draft, fieldsQuery.data.items) : draft;

  return {
    nameForm,
    fieldsQuery,
    definition,
    hasOmittedFields: countFieldUses(definition) < countFieldUses(draft),
    isDirty: nameForm.formState.isDirty || draft !== initialDraft,
    // Changing only the type keeps the omitted fields, so that changing it back restores them.
    updateDefinition: (changes) => setDraft({ ...('type_id' in changes ? draft : definition), ...changes }),
    selectSubject: (subject) =>
      setDraft(subject === draft.subject ? draft : { subject, type_id: draft.type_id }),
  };
}

function countFieldUses({ filters = [], columns = [], group_by, subgroup_by }: ReportDefinition): number {
  return [...filters, ...columns, group_by, subgroup_by].filter(Boolean).length;
}
