import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { ModalWindow } from '@/components/ui/ModalWindow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colorsByScheme } from '@/constants/design/colors';
import { spacing } from '@/constants/design/tokens';

import type { PhotoReference } from '../data/usePhotoSource';
import { PhotoImage } from './PhotoImage';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  photos: PhotoReference[];
  initialIndex: number;
  onClose: () => void;
}

/** Open while it is mounted. It is dark in both schemes. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const index = Math.max(0, Math.min(requestedIndex, photos.length - 1));
  const moveIndex = (step: number) => setRequestedIndex(index + step);

  return (
    <ModalWindow label="Photos" onClose={onClose}>
      <StatusBar style="light" />
      {/* A modal is a separate native root, with its own gesture handling. */}
      <GestureHandlerRootView style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <Row style={styles.header}>
            <Text role="heading" aria-level={2} variant="heading" color="onFill">
              {`Photo ${index + 1} of ${photos.length}`}
            </Text>
            <IconButton icon={X} label="Close" color="onFill" onPress={onClose} />
          </Row>
          <ZoomableView key={photos[index].id} onSwipe={moveIndex}>
            <PhotoImage photo={photos[index]} contentFit="contain" />
          </ZoomableView>
          {photos.length > 1 && (
            <Row gap="xxl" style={styles.controls}>
              <IconButton
                icon={ChevronLeft}
                label="Previous photo"
                color="onFill"
                disabled={index === 0}
                onPress={() => moveIndex(-1)}
              />
              <IconButton
                icon={ChevronRight}
                label="Next photo"
                color="onFill"
                disabled={index === photos.length - 1}
                onPress={() => moveIndex(1)}
              />
            </Row>
          )}
        </SafeAreaView>
      </GestureHandlerRootView>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colorsByScheme.dark.canvas },
  header: { justifyContent: 'space-between', padding: spacing.sm, paddingLeft: spacing.lg },
  controls: { justifyContent: 'center', padding: spacing.sm },
});
