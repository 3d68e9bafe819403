import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, MAX_TEXT_SCALE, type } from '../../styles/theme.js';

/** Text. `variant` names one of the theme's `type`, and `color` one of its `colors`. */
export default function Text({
  variant = 'body',
  color = 'text',
  center,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        type[variant],
        { color: colors[color] ?? color },
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
