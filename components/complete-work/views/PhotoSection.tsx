import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import { PhotoThumbnails } from '@/components/tickets/views/PhotoThumbnails';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonBar } from '@/components/ui/ButtonBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/contexts/DependenciesContext';
import { MAX_PHOTO_COUNT } from '@/lib/tickets/ticketRules';
import type { PhotoSource } from '@/services/dependencies';

import { usePhotoPermissions } from '../data/usePhotoPermissions';

interface PhotoSectionProps {
  fileNames: string[];
  isAdding: boolean;
  onAdd: (source: PhotoSource) => void;
  onChange: (fileNames: string[]) => void;
}

export function PhotoSection({ fileNames, isAdding, onAdd, onChange }: PhotoSectionProps) {
  const { openSettings } = useDependencies();
  const { permissions, requestPermission } = usePhotoPermissions();
  const isRefused = (source: PhotoSource) =>
    permissions[source] === 'denied' || permissions[source] === 'blocked';
  const refusedSource = (['camera', 'gallery'] as const).find(isRefused);
  const isFull = fileNames.length >= MAX_PHOTO_COUNT;

  async function addPhotos(source: PhotoSource): Promise<void> {
    if (await requestPermission(source)) {
      onAdd(source);
    }
  }

  return (
    <Section title={`Photos · ${fileNames.length} of ${MAX_PHOTO_COUNT}`} gap="sm">
      <PhotoThumbnails
        photos={fileNames.map((fileName) => ({ id: fileName, fileName }))}
        onRemove={(photo) => onChange(fileNames.filter((fileName) => fileName !== photo.fileName))}
      />
      {isFull ? (
        <Text variant="caption" color="tertiary">
          Remove a photo to add another.
        </Text>
      ) : (
        <ButtonBar>
          {!isRefused('camera') && (
            <Button
              label="Take photo"
              icon={Camera}
              variant="secondary"
              isLoading={isAdding}
              onPress={() => addPhotos('camera')}
            />
          )}
          {!isRefused('gallery') && (
            <Button
              label="Choose photos"
              icon={Images}
              variant="secondary"
              isLoading={isAdding}
              onPress={() => addPhotos('gallery')}
            />
          )}
        </ButtonBar>
      )}
      {refusedSource && !isFull && (
        <Banner
          tone="warning"
          message={describeRefusal(isRefused('camera'), isRefused('gallery'))}
          action={
            permissions[refusedSource] === 'blocked'
              ? { label: 'Open Settings', onPress: openSettings }
              : { label: 'Allow', onPress: () => addPhotos(refusedSource) }
          }
        />
      )}
    </Section>
  );
}

function describeRefusal(isCameraRefused: boolean, isGalleryRefused: boolean): string {
  if (isCameraRefused && isGalleryRefused) {
    return 'Camera and photo access are off. You can still submit the work without photos.';
  }
  return isCameraRefused
    ? 'Camera access is off. You can still choose photos from the gallery.'
    : 'Photo access is off. You can still take a photo.';
}
