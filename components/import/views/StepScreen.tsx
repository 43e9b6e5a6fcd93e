import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/ui/FieldRow';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { spacing } from '@/constants/design/tokens';

import { StepIndicator, type StepLabel } from './StepIndicator';

const MIN_PANE_WIDTH = 420;

interface StepScreenProps extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'hasBackButton' | 'onBack' | 'footer' | 'children'
> {
  stepLabel: StepLabel;
  /** Shown beside children where both fit, and otherwise below them. */
  secondPane?: ReactNode;
}

export function StepScreen({ stepLabel, secondPane, footer, children, ...screenProps }: StepScreenProps) {
  return (
    <Screen
      toolbar={<StepIndicator currentLabel={stepLabel} />}
      footer={footer && <View style={styles.footer}>{footer}</View>}
      {...screenProps}
    >
      {secondPane ? (
        <FieldRow minFieldWidth={MIN_PANE_WIDTH}>
          <View style={styles.pane}>{children}</View>
          <View style={styles.pane}>{secondPane}</View>
        </FieldRow>
      ) : (
        children
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pane: { gap: spacing.lg },
  footer: { width: '100%', maxWidth: 528, alignSelf: 'flex-end', gap: spacing.sm },
});
