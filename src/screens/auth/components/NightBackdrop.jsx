import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../../components/common/index.js';
import { colors, gradients, radius } from '../../../styles/theme.js';

/** The dark ground of the splash and Welcome. */
export default function NightBackdrop({ children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.ground, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.sky}>
        <Gradient name="signIn" />
        <View style={[styles.orb, styles.high]} />
        <View style={[styles.orb, styles.low]} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: gradients.signIn[0] },
  sky: { position: 'absolute', inset: 0, overflow: 'hidden' },
  orb: {
    position: 'absolute',
    width: 300,
    height: 300,
    borderRadius: radius.full,
    opacity: 0.2,
  },
  high: { top: -110, right: -110, backgroundColor: colors.primary },
  low: { top: '36%', left: -170, backgroundColor: colors.violet },
});
