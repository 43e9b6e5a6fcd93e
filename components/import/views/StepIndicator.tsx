import { StyleSheet } from 'react-native';

import { StepBar } from '@/components/ui/StepBar';
import { spacing } from '@/constants/design/tokens';

const stepLabels = ['File', 'Columns', 'Preview', 'Import'] as const;

export type StepLabel = (typeof stepLabels)[number];

export function StepIndicator({ currentLabel }: { currentLabel: StepLabel }) {
  const currentIndex = stepLabels.indexOf(currentLabel);
  return (
    <StepBar
      accessible
      role="img"
      aria-label={`Step ${currentIndex + 1} of ${stepLabels.length}: ${currentLabel}`}
      labels={stepLabels}
      currentIndex={currentIndex}
      style={styles.steps}
    />
  );
}

const styles = StyleSheet.create({ steps: { paddingTop: spacing.sm, paddingBottom: spacing.xs } });
