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

/** A browser follows a mouse drag with a click, which would press the card under the pointer. */
function suppressPendingClick() {
  const stopClick = (event: Event) => event.stopPropagation();
  window.addEventListener('click', stopClick, true);
  setTimeout(() => window.removeEventListener('click', stopClick, true));
}

/** Lets its content follow a horizontal drag, and steps on release. Vertical drags still scroll. */
export function SwipePager({ onStep, children }: SwipePagerProps) {
  const { width } = useWindowDimensions();
  const [offset] = useState(() => new Animated.Value(0));

  const pan = Gesture.Pan()
    .withTestId('swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.setValue(translationX))
    .onEnd(({ translationX, velocityX }, wasCompleted) => {
      const isFling = Math.abs(velocityX) > COMMIT_VELOCITY && velocityX * translationX > 0;
      if (wasCompleted && (isFling || Math.abs(translationX) > COMMIT_DISTANCE)) {
        const direction = translationX < 0 ? 1 : -1;
        onStep(direction);
        offset.setValue(translationX + direction * width);
      }
      if (Platform.OS === 'web') suppressPendingClick();
      Animated.timing(offset, {
        toValue: 0,
        duration: SETTLE_DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View testID="swipe-area" collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.page, { transform: [{ translateX: offset }] }]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
});
