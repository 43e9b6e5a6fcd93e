import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LassoSelect from 'lucide-react-native/icons/lasso-select';
import Scan from 'lucide-react-native/icons/scan';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import type { Lasso } from '../data/useLasso';
import { StrokeCanvas } from './StrokeCanvas';

interface LassoOverlayProps {
  lasso: Lasso;
  topInset?: number;
  bottomInset?: number;
}

/** Drawing mode. Mounting it above a map locks that map, because it takes every touch. */
export function LassoOverlay({ lasso, topInset = 0, bottomInset = 0 }: LassoOverlayProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isSelecting = lasso.status === 'selecting';
  const instruction = isSelecting
    ? 'Finding the assets in this area…'
    : 'Draw a loop around the assets you want';
  useHardwareBack(lasso.cancelDrawing);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <StrokeCanvas isEnabled={!isSelecting} onStroke={lasso.submitStroke} />
      <Row
        gap="md"
        aria-live="polite"
        style={[styles.hint, !!lasso.warning && styles.warning, { marginTop: topInset }]}
      >
        {isSelecting ? (
          <ActivityIndicator aria-hidden color={colors.primary.text} />
        ) : (
          <Icon
            icon={lasso.warning ? CircleAlert : LassoSelect}
            color={lasso.warning ? 'warning' : 'primary'}
          />
        )}
        <Text variant="captionStrong" style={styles.hintText}>
          {lasso.warning ?? instruction}
        </Text>
      </Row>
      <Row wraps style={[styles.actions, { marginBottom: bottomInset }]}>
        <Button
          label="All in view"
          icon={Scan}
          variant="secondary"
          disabled={isSelecting}
          onPress={lasso.submitViewport}
          style={styles.button}
        />
        <Button
          label="Cancel"
          icon={X}
          variant="secondary"
          onPress={lasso.cancelDrawing}
          style={styles.button}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  overlay: { justifyContent: 'space-between', padding: spacing.lg, paddingBottom: spacing.xxl },
  hint: {
    ...floatingSurface,
    minHeight: 52,
    maxWidth: '100%',
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderColor: colors.primary.fill,
    pointerEvents: 'none',
  },
  warning: { borderColor: colors.warning.fill, backgroundColor: colors.warning.soft },
  hintText: { flexShrink: 1 },
  actions: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  button: { ...floatingSurface, minHeight: 52, borderRadius: radii.md },
}));
