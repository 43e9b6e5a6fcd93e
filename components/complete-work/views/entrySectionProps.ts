import type { FieldErrors } from 'react-hook-form';

import type { WorkEntry } from '@/lib/work/workDraft';

import type { FormAsset } from '../data/useWorkAssets';

/** The props of each part of the form that edits one entry. */
export interface EntrySectionProps {
  entry: WorkEntry;
  errors: FieldErrors<WorkEntry> | undefined;
  onChange: (patch: Partial<WorkEntry>) => void;
  /** The assets that the entry is recorded for. */
  assets: FormAsset[];
}
