import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { type PhotoReference, usePhotoSource } from '../data/usePhotoSource';

interface PhotoImageProps {
  photo: PhotoReference;
  contentFit: ImageContentFit;
}

/** Fills its parent. A photo that failed to load is tried again after its upload or a reconnection. */
export function PhotoImage(props: PhotoImageProps) {
  const isOnline = useIsOnline();
  return <LoadAttempt key={props.photo.fileName ?? String(isOnline)} {...props} />;
}

function LoadAttempt({ photo, contentFit }: PhotoImageProps) {
  const styles = useStyles();
  const source = usePhotoSource(photo);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <View style={styles.placeholder}>
        <Icon icon={ImageOff} color="tertiary" />
        <Text variant="small" color="tertiary">
          Not loaded
        </Text>
      </View>
    );
  }
  return (
    <Image
      source={source}
      accessibilityLabel="Photo of the work"
      contentFit={contentFit}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.sunken,
  },
}));
