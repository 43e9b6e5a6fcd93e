import { Banner } from '@/components/ui/Banner';
import { Columns } from '@/components/ui/Columns';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { MAX_ASSETS_SHARING_PHOTOS } from '@/lib/work/buildWorkSubmission';
import { chooseWorkType, type ComponentSlot } from '@/lib/work/componentSlots';
import type { PhotoSource } from '@/services/dependencies';

import { ComponentSection } from './ComponentSection';
import { CustomFieldSection } from './CustomFieldSection';
import type { EntrySectionProps } from './entrySectionProps';
import { PhotoSection } from './PhotoSection';
import { ReadingSection } from './ReadingSection';
import { WorkTypeSection } from './WorkTypeSection';

interface WorkEntryFieldsProps extends EntrySectionProps {
  slots: ComponentSlot[];
  isAddingPhotos: boolean;
  onAddPhotos: (source: PhotoSource) => void;
}

export function WorkEntryFields({
  slots,
  isAddingPhotos,
  onAddPhotos,
  ...sectionProps
}: WorkEntryFieldsProps) {
  const { entry, errors, onChange, assets } = sectionProps;
  const assetIds = new Set(assets.map((asset) => asset.id));
  return (
    <Columns
      first={
        <>
          <WorkTypeSection
            value={entry.workType}
            error={errors?.workType?.message}
            onChange={(workType) => onChange(chooseWorkType(entry, workType, slots, assetIds))}
          />
          <ComponentSection {...sectionProps} slots={slots} assetIds={assetIds} />
          <SwitchRow
            label="Needs a return visit"
            hint="Records this visit and leaves the faults open for a new ticket."
            value={entry.needsReturnVisit}
            onChange={(needsReturnVisit) => onChange({ needsReturnVisit })}
          />
        </>
      }
      second={
        <>
          <PhotoSection
            fileNames={entry.photoFileNames}
            isAdding={isAddingPhotos}
            onAdd={onAddPhotos}
            onChange={(photoFileNames) => onChange({ photoFileNames })}
          />
          {entry.photoFileNames.length > 0 && assets.length > MAX_ASSETS_SHARING_PHOTOS && (
            <Banner message={`The photos are added to the first ${MAX_ASSETS_SHARING_PHOTOS} assets.`} />
          )}
          <TextField
            label="Notes"
            placeholder="What you found and what you did"
            multiline
            value={entry.notes}
            error={errors?.notes?.message}
            onChangeText={(notes) => onChange({ notes })}
          />
          <ReadingSection {...sectionProps} />
          <CustomFieldSection {...sectionProps} />
        </>
      }
    />
  );
}
