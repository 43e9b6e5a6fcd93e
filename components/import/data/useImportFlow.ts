import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useApi } from '@/contexts/SessionContext';
import { useInvalidateTopics } from '@/hooks/useInvalidateTopics';
import { mergeQuestions } from '@/lib/import/questions';
import type { ImportInspection, ImportQuestion, ImportResult } from '@/types/api';

import { applyImport, buildUpload, type ImportDraft, type ImportSource } from './importRequests';

export type ImportStep = 'file' | 'columns' | 'preview' | 'importing' | 'result';

export interface ImportPreview {
  /** The draft that result describes. */
  draft: ImportDraft;
  result: ImportResult;
  /** The questions of result, and those that have been answered. */
  questions: ImportQuestion[];
}

export type ImportFlow = ReturnType<typeof useImportFlow>;

/** The steps of one import. Going back keeps the mapping and the answers. */
export function useImportFlow() {
  const api = useApi();
  const { haptics } = useDependencies();
  const invalidateTopics = useInvalidateTopics();
  const [step, setStep] = useState<ImportStep>('file');
  const [inspection, setInspection] = useState<ImportInspection>();
  const [draft, setDraft] = useState<ImportDraft>();
  const [preview, setPreview] = useState<ImportPreview>();
  const [uploadedFraction, setUploadedFraction] = useState(0);

  const inspectMutation = useMutation({
    mutationFn: (source: ImportSource) => api.upload('/imports/inspect', buildUpload(source)),
    onSuccess(inspected, source) {
      setInspection(inspected);
      setDraft({
        ...source,
        sheetName: inspected.sheet_name,
        mapping: inspected.column_mapping,
        referencePrefix: '',
        overwritesConflicts: false,
      });
      setPreview(undefined);
      openStep('columns');
    },
  });

  const previewMutation = useMutation({
    mutationFn: (previewedDraft: ImportDraft) => api.upload('/imports/preview', buildUpload(previewedDraft)),
  });

  const applyMutation = useMutation({
    mutationFn: (confirmed: ImportPreview) =>
      applyImport(
        api,
        { ...buildUpload(confirmed.draft), onProgress: setUploadedFraction },
        confirmed.result,
      ),
    onMutate() {
      setUploadedFraction(0);
      setStep('importing');
    },
    onSuccess() {
      haptics.signalSuccess();
      setStep('result');
      void invalidateTopics('assets', 'lookups');
    },
    onError: () => setStep('preview'),
  });

  // The callback belongs to this call, so leaving the step, which resets the mutation, cancels it.
  function requestPreview(previewedDraft: ImportDraft): void {
    applyMutation.reset();
    previewMutation.mutate(previewedDraft, {
      onSuccess(result) {
        const questions = preview
          ? mergeQuestions({ ...preview.result, questions: preview.questions }, result)
          : result.questions;
        setPreview({ draft: previewedDraft, result, questions });
        setStep('preview');
      },
    });
  }

  function openStep(nextStep: ImportStep): void {
    previewMutation.reset();
    applyMutation.reset();
    setStep(nextStep);
  }

  return {
    step,
    inspection,
    draft,
    preview,
    uploadedFraction,
    inspectMutation,
    previewMutation,
    applyMutation,
    openStep,
    requestPreview,
    updateDraft: (patch: Partial<ImportDraft>) => setDraft((current) => current && { ...current, ...patch }),
    restart() {
      setDraft(undefined);
      openStep('file');
    },
  };
}
