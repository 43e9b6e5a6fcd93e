import type { ReactNode } from 'react';

import { Columns } from '@/components/ui/Columns';
import { Screen, type ScreenProps } from '@/components/ui/Screen';

import { StepIndicator, type StepLabel } from './StepIndicator';

interface StepScreenProps extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'hasBackButton' | 'onBack' | 'footer' | 'children'
> {
  stepLabel: StepLabel;
  /** Shown beside children where both fit, and otherwise below them. */
  secondPane?: ReactNode;
}

export function StepScreen({ stepLabel, secondPane, children, ...screenProps }: StepScreenProps) {
  return (
    <Screen layout="columns" toolbar={<StepIndicator currentLabel={stepLabel} />} {...screenProps}>
      {secondPane ? <Columns first={children} second={secondPane} /> : children}
    </Screen>
  );
}
