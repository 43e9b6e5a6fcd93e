import { View, type ViewProps } from 'react-native';

import { radii } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Row } from './Row';
import { Text } from './Text';

interface StepBarProps extends ViewProps {
  labels: readonly string[];
  currentIndex: number;
}

/** A labelled bar for each step, filled up to the current one. */
export function StepBar({ labels, currentIndex, ...viewProps }: StepBarProps) {
  const styles = useStyles();
  return (
    <Row gap="xs" {...viewProps}>
      {labels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <Text
            variant={index === currentIndex ? 'captionStrong' : 'caption'}
            color={index === currentIndex ? 'primary' : 'tertiary'}
            numberOfLines={1}
          >
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { flex: 1, gap: 6 },
  bar: { height: 6, borderRadius: radii.full, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primary.fill },
}));
