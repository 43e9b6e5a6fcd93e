import { View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/design/tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  wraps?: boolean;
}

/** Lays its children out horizontally, centred on one line. */
export function Row({ gap = 'sm', wraps, style, ...viewProps }: RowProps) {
  return (
    <View
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          columnGap: spacing[gap],
          rowGap: spacing[gap],
          flexWrap: wraps ? 'wrap' : 'nowrap',
        },
        style,
      ]}
      {...viewProps}
    />
  );
}
