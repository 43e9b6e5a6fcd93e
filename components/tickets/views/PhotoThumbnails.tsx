import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

import type { PhotoReference } from '../data/usePhotoSource';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

interface PhotoThumbnailsProps {
  photos: PhotoReference[];
  onRemove?: (photo: PhotoReference) => void;
}

/** Thumbnails that open the full-screen viewer. Renders nothing without photos. */
export function PhotoThumbnails({ photos, onRemove }: PhotoThumbnailsProps) {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number>();
  if (photos.length === 0) {
    return null;
  }
  return (
    <Row wraps>
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <Touchable
            aria-label={`View photo ${index + 1}`}
            onPress={() => setOpenIndex(index)}
            style={[styles.thumbnail, onRemove && styles.removableThumbnail]}
          >
            <PhotoImage photo={photo} contentFit="cover" />
          </Touchable>
          {onRemove && (
            <IconButton
              icon={X}
              label={`Remove photo ${index + 1}`}
              variant="soft"
              onPress={() => onRemove(photo)}
              style={styles.removeButton}
            />
          )}
        </View>
      ))}
      {openIndex !== undefined && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(undefined)} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    width: 80,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.sunken,
  },
  removableThumbnail: { width: 112 },
  removeButton: { position: 'absolute', top: 0, right: 0 },
}));
