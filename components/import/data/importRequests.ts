import type { ApiClient, UploadOptions } from '@/services/api/apiClient';
import { ConnectionError } from '@/services/api/errors';
import type { PickedDocument } from '@/services/dependencies';
import type { ImportMapping, ImportResult } from '@/types/api';

export const MAX_FILE_BYTES = 100 * 1024 * 1024;
export const PROGRESS_INTERVAL_MS = 700;

const IMPORT_TIMEOUT_MS = 15 * 60_000;

export interface ImportSource {
  file: PickedDocument;
  typeId: string;
  sheetName?: string;
}

/** Everything that decides what an import does. */
export interface ImportDraft extends ImportSource {
  mapping: ImportMapping;
  referencePrefix: string;
  overwritesConflicts: boolean;
}

export function buildUpload(draft: ImportSource & Partial<ImportDraft>): UploadOptions {
  return {
    file: draft.file,
    timeoutMs: IMPORT_TIMEOUT_MS,
    fields: {
      type_id: draft.typeId,
      ...(draft.sheetName && { sheet_name: draft.sheetName }),
      ...(draft.mapping && { column_mapping: JSON.stringify(draft.mapping) }),
      ...(draft.referencePrefix && { reference_prefix: draft.referencePrefix }),
      ...(draft.overwritesConflicts && { overwrite_conflicts: 'true' }),
    },
  };
}

/**
 * The server finishes an import whose reply is lost, as it is on a device after 60 seconds. A preview that
 * then finds nothing left to do proves that the import committed, with expectedResult as its outcome.
 */
export async function applyImport(
  api: ApiClient,
  upload: UploadOptions,
  expectedResult: ImportResult,
): Promise<ImportResult> {
  try {
    return await api.upload('/imports/apply', upload);
  } catch (error) {
    if (!(error instanceof ConnectionError)) {
      throw error;
    }
    await waitUntilImportEnds(api);
    const remaining = await api.upload('/imports/preview', { ...upload, onProgress: undefined });
    if (countWrittenAssets(remaining) > 0) {
      throw error;
    }
    return expectedResult;
  }
}

export function countWrittenAssets(result: ImportResult): number {
  return result.created_count + result.updated_count;
}

async function waitUntilImportEnds(api: ApiClient): Promise<void> {
  while ((await api.get('/imports/progress')).row_count > 0) {
    await new Promise((resolve) => setTimeout(resolve, PROGRESS_INTERVAL_MS));
  }
}
