import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../../styles/theme.js';

/**
 * The base of every control: a full-size target with a role, that shows a press.
 * Until it is `ready` it ignores taps, but is not greyed out.
 */
export default function Tappable({
  role = 'button',
  disabled,
  ready = true,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      disabled={!ready || disabled}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
