import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/design/tokens';
import { useSessionServices } from '@/contexts/SessionContext';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import { listPhotos, type QueueItem } from '@/services/write-queue/queueItem';

export function PhotoProgress({ item }: { item: QueueItem }) {
  const activeFraction = useStore(useSessionServices().uploader.store, ({ photoProgress }) =>
    photoProgress && item.photos.some(({ id }) => id === photoProgress.photoId) ? photoProgress.fraction : 0,
  );
  const uploadedCount = listPhotos(item, 'uploaded').length;
  const label = `${formatNumber(uploadedCount)} of ${formatCount(item.photos.length, 'photo')} sent`;

  return (
    <View style={styles.progress}>
      <Text variant="caption" color="secondary">
        {joinDetails(item.status === 'applied' && 'Work sent', label)}
      </Text>
      <ProgressBar fraction={(uploadedCount + activeFraction) / item.photos.length} label="Photos sent" />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.xs } });
