import { View } from 'react-native';

import { radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Row } from './Row';

/** Placeholder rows for content that is loading. */
export function Skeleton({ rowCount = 5 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={{ opacity: 1 - index / (rowCount + 1) }}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: '45%' }]} />
            <View style={[styles.line, { width: '75%' }]} />
          </View>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.xl, padding: spacing.lg },
  tile: { width: 40, height: 40, borderRadius: radii.sm, backgroundColor: colors.border },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.full, backgroundColor: colors.border },
}));
