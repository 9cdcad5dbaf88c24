import { useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 64;
const COMMIT_VELOCITY = 600;
const SETTLE_DURATION_MS = 160;

interface SwipePagerProps {
  onStep: (direction: -1 | 1) => void;
  children: ReactNode;
}

/** Lets its content follow a horizontal drag, and steps on release. Vertical drags still scroll. */
export function SwipePager({ onStep, children }: SwipePagerProps) {
  const { width } = useWindowDimensions();
  const [offset] = useState(() => new Animated.Value(0));
  const [isDragging, setIsDragging] = useState(false);

  const pan = Gesture.Pan()
    .withTestId('swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => setIsDragging(true))
    .onUpdate(({ translationX }) => offset.setValue(translationX))
    .onEnd(({ translationX, velocityX }, wasCompleted) => {
      const isFling = Math.abs(velocityX) > COMMIT_VELOCITY && velocityX * translationX > 0;
      if (wasCompleted && (isFling || Math.abs(translationX) > COMMIT_DISTANCE)) {
        const direction = translationX < 0 ? 1 : -1;
        onStep(direction);
        offset.setValue(translationX + direction * width);
      }
      setIsDragging(false);
      Animated.timing(offset, {
        toValue: 0,
        duration: SETTLE_DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View testID="swipe-area" collapsable={false} style={styles.viewport}>
        {/* Without pointer events, a mouse drag does not also press the card under it. */}
        <Animated.View
          style={[
            styles.page,
            isDragging && styles.dragged,
            { transform: [{ translateX: offset }] },
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
  dragged: { pointerEvents: 'box-only' },
});
