import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useToast } from '@/contexts/ToastContext';
import { formatCount } from '@/lib/format/numbers';
import { MAX_PHOTO_COUNT } from '@/lib/tickets/ticketRules';
import { getEntry, patchEntry, type WorkDraft } from '@/lib/work/workDraft';
import type { PhotoSource } from '@/services/dependencies';

import type { WorkDraftStorage } from './useWorkDraftStorage';

interface PhotoRequest {
  entryKey: string;
  pickPhotos: (maxCount: number) => Promise<string[]>;
}

/** Adds picked photos to an entry of form, including those of a pick during which Android killed the app. */
export function useAddPhotos(
  { getValues, setValue }: UseFormReturn<WorkDraft>,
  storage: WorkDraftStorage,
): { addPhotos: (entryKey: string, source: PhotoSource) => void; isAddingPhotos: boolean } {
  const { photoPicker, fileStore, createId } = useDependencies();
  const { showToast } = useToast();
  const getFileNames = (entryKey: string) => getEntry(getValues('entries'), entryKey).photoFileNames;

  async function attachPhoto(entryKey: string, uri: string): Promise<void> {
    const fileName = `photo-${createId()}.jpg`;
    await fileStore.saveFile(fileName, uri);
    setValue('savedFileNames', [...getValues('savedFileNames'), fileName]);
    setValue(
      'entries',
      patchEntry(getValues('entries'), entryKey, { photoFileNames: [...getFileNames(entryKey), fileName] }),
    );
  }

  const { mutate, isPending } = useMutation({
    mutationFn: async ({ entryKey, pickPhotos }: PhotoRequest) => {
      setValue('pickingEntryKey', entryKey);
      await storage.saveDraft(getValues());
      const remainingCount = MAX_PHOTO_COUNT - getFileNames(entryKey).length;
      const uris = await pickPhotos(remainingCount);
      for (const uri of uris.slice(0, remainingCount)) {
        await attachPhoto(entryKey, uri);
      }
      // Not every gallery enforces the limit that it is given.
      if (uris.length > remainingCount) {
        const omittedPhotos = formatCount(uris.length - remainingCount, 'photo was', 'photos were');
        showToast({
          tone: 'warning',
          message: `You can add up to ${MAX_PHOTO_COUNT} photos. ${omittedPhotos} left out.`,
        });
      }
    },
    onError: () =>
      showToast({
        tone: 'danger',
        message: 'That photo could not be added. Choose another, or free some storage.',
      }),
    onSettled: () => setValue('pickingEntryKey', null),
  });

  useEffect(() => {
    const entryKey = getValues('pickingEntryKey');
    if (entryKey) {
      mutate({ entryKey, pickPhotos: () => photoPicker.recoverPhotos() });
    }
  }, [getValues, mutate, photoPicker]);

  return {
    addPhotos: (entryKey, source) =>
      mutate({ entryKey, pickPhotos: (maxCount) => photoPicker.pickPhotos(source, maxCount) }),
    isAddingPhotos: isPending,
  };
}
