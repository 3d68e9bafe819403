import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../styles/theme.js';

/** A bar filled to `value`, from 0 to 1. `label` is what is read out. */
export default function ProgressBar({ label, value }) {
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    borderRadius: radius.full,
    backgroundColor: colors.onPrimarySoft,
    overflow: 'hidden',
  },
  done: { height: 6, backgroundColor: colors.primary },
});
