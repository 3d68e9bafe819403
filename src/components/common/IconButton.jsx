import { StyleSheet } from 'react-native';
import { radius, tones } from '../../styles/theme.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';

/** A round icon button, tinted if it has a `tone`. `label` is what is read out. */
export default function IconButton({
  icon,
  label,
  onPress,
  tone,
  color = 'text',
  style,
  ...props
}) {
  const { ink = color, tint } = tones[tone] ?? {};
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: tint }, style]}
      {...props}
    >
      <Icon name={icon} size={24} color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
