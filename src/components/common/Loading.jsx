import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme.js';

// Most reads end sooner, and so cost no animation.
const STILL_MS = 300;

/** Pulsing grey shapes of the `count` cards to come, each `height` tall. */
export default function Loading({ count = 3, height = 84, style }) {
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: 1400,
        useNativeDriver: true,
      }),
    );
    const wait = setTimeout(() => pulse.start(), STILL_MS);
    return () => {
      clearTimeout(wait);
      pulse.stop();
    };
  }, [phase]);

  // It starts faint, so that a quick read shows no flash.
  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [0.15, 1, 0.15],
  });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.shapes, { opacity }, style]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.shape, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shapes: { gap: space.md },
  shape: { borderRadius: radius.card, backgroundColor: colors.border },
});
