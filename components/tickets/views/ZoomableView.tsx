import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  /** Receives 1 for a swipe to the left and -1 for one to the right, while the content is not zoomed. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Full-screen content that a pinch or a double tap enlarges and a drag then moves. */
export function ZoomableView({ onSwipe, children }: ZoomableViewProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // Fractions of the overflow, from -0.5 to 0.5, so that the content stays in view at every scale.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange((event) => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onStart(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const pan = Gesture.Pan()
    .withTestId('zoomable-pan')
    .maxPointers(1)
    .onChange((event) => {
      const overflow = scale.get() - 1;
      if (overflow > 0) {
        offsetX.set(clamp(offsetX.get() + event.changeX / (width * overflow), -0.5, 0.5));
        offsetY.set(clamp(offsetY.get() + event.changeY / (height * overflow), -0.5, 0.5));
      }
    })
    .onEnd((event, isSuccessful) => {
      if (isSuccessful && scale.get() === 1 && Math.abs(event.translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() * width * (scale.get() - 1) },
      { translateY: offsetY.get() * height * (scale.get() - 1) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
