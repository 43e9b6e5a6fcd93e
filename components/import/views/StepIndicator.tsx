import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

const stepLabels = ['File', 'Columns', 'Preview', 'Import'] as const;

export type StepLabel = (typeof stepLabels)[number];

export function StepIndicator({ currentLabel }: { currentLabel: StepLabel }) {
  const styles = useStyles();
  const currentIndex = stepLabels.indexOf(currentLabel);
  return (
    <Row
      accessible
      role="img"
      aria-label={`Step ${currentIndex + 1} of ${stepLabels.length}: ${currentLabel}`}
      style={styles.steps}
    >
      {stepLabels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <Text
            variant="smallStrong"
            color={index === currentIndex ? 'primary' : 'tertiary'}
            numberOfLines={1}
          >
            {`${index + 1}. ${label}`}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primary.fill },
}));
