import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/design/tokens';

export function TransferProgress({ label, fraction }: { label: string; fraction: number }) {
  return (
    <View style={styles.progress}>
      <Text variant="captionStrong">{`${label}… ${Math.round(fraction * 100)}%`}</Text>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
