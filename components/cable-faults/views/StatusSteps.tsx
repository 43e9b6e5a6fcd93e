import { View } from 'react-native';

import { toOptions } from '@/components/ui/OptionDialog';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/design/tokens';
import { cableFaultStatusLabels } from '@/constants/labels';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { CableFaultStatus } from '@/types/api';

const steps = toOptions(cableFaultStatusLabels);

/** Decorative: the status pill tells screen readers the same. */
export function StatusSteps({ status }: { status: CableFaultStatus }) {
  const styles = useStyles();
  const currentIndex = steps.findIndex(({ value }) => value === status);
  return (
    <Row aria-hidden gap="xs">
      {steps.map(({ label }, index) => (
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
