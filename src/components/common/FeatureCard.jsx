import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme.js';
import Gradient from './Gradient.jsx';

/** A gradient card (`main` or `money`), for text in `onPrimary` and `onPrimarySoft`. */
export default function FeatureCard({ gradient, style, children }) {
  return (
    <View style={[styles.card, style]}>
      <Gradient name={gradient} />
      <View style={styles.orb} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.xl,
    gap: space.xs,
    borderRadius: radius.feature,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  orb: {
    position: 'absolute',
    top: -70,
    right: -50,
    width: 150,
    height: 150,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimaryWash,
  },
});
