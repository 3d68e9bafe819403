import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/theme.js';

/** A thin rule between rows. */
export default function Divider() {
  return <View style={styles.rule} />;
}

const styles = StyleSheet.create({
  rule: { height: 1, backgroundColor: colors.border },
});
