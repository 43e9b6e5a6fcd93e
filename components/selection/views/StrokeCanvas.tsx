import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@/contexts/ThemeContext';
import type { Point } from '@/lib/geometry/mercator';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface StrokeCanvasProps {
  isEnabled: boolean;
  /** Receives no points for a tap or an interrupted gesture. */
  onStroke: (stroke: Point[]) => void;
}

/** Covers the map and draws one finger's stroke on the UI thread. */
export function StrokeCanvas({ isEnabled, onStroke }: StrokeCanvasProps) {
  const { colors } = useTheme();
  const stroke = useSharedValue<Point[]>([]);
  const pathData = useSharedValue('M0 0');
  const pathProps = useAnimatedProps(() => ({ d: pathData.get() }));

  const gesture = Gesture.Pan()
    .withTestId('lasso')
    .enabled(isEnabled)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      stroke.set([{ x, y }]);
      pathData.set(`M${x} ${y}`);
    })
    .onUpdate(({ x, y }) => {
      stroke.set([...stroke.get(), { x, y }]);
      pathData.set(`${pathData.get()}L${x} ${y}`);
    })
    .onFinalize((_event, isComplete) => scheduleOnRN(onStroke, isComplete ? stroke.get() : []));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" style={styles.drawing}>
          <AnimatedPath
            animatedProps={pathProps}
            fill={colors.primary.fill}
            fillOpacity={0.14}
            fillRule="nonzero"
            stroke={colors.primary.text}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeWidth={3}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
