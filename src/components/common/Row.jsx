import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles/theme.js';

/** Children side by side, a theme `gap` apart. It can `wrap`, `spread` and `fill`. */
export default function Row({
  gap = 'md',
  align = 'center',
  wrap,
  spread,
  fill,
  style,
  ...props
}) {
  return (
    <View
      style={[
        styles.row,
        { gap: space[gap], alignItems: align },
        wrap && styles.wrap,
        spread && styles.spread,
        fill && layout.fill,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
