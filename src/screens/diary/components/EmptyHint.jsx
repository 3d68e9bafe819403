import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/index.js';
import { space } from '../../../styles/theme.js';

/** Floats over an empty grid, and lets taps through to the slots under it. */
export default function EmptyHint({ left }) {
  return (
    <View style={[styles.hint, { left }]}>
      <Chip
        tone="info"
        icon="gesture-tap"
        label="No visits. Tap a time to book one."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    pointerEvents: 'none',
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    padding: space.md,
  },
});
