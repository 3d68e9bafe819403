import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../styles/theme.js';

/** The fixed foot of a screen or sheet. Empty, it only clears the home bar. */
export default function Footer({ children }) {
  const { bottom } = useSafeAreaInsets();
  return children ? (
    <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>
      {children}
    </View>
  ) : (
    <View style={{ height: bottom }} />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
