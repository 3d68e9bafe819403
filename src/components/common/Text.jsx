import { useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, type } from '../../styles/theme.js';
import { TextScaleLimit } from './BarText.jsx';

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
      maxFontSizeMultiplier={useContext(TextScaleLimit)}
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
