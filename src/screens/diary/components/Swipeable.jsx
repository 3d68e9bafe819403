import { useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { layout } from '../../../styles/theme.js';

const SLOP = 16;
const TURNING_DRAG = 60;
const TURNING_SPEED = 500;
const ARRIVAL = 80;

/** Follows a sideways drag, and calls `onSwipe` with 1 for onwards or -1 for back. */
export default function Swipeable({ onSwipe, children }) {
  const [shift] = useState(() => new Animated.Value(0));

  const swipe = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({ translationX }) => shift.setValue(translationX),
    onDeactivate({ translationX, velocityX, canceled }) {
      const turns =
        Math.abs(translationX) > TURNING_DRAG ||
        Math.abs(velocityX) > TURNING_SPEED;
      if (turns && !canceled) {
        const way = translationX < 0 ? 1 : -1;
        shift.setValue(way * ARRIVAL);
        onSwipe(way);
      }
      Animated.timing(shift, {
        toValue: 0,
        duration: 160,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    },
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        <Animated.View
          style={[layout.fill, { transform: [{ translateX: shift }] }]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
