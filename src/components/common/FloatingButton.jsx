import { StyleSheet } from 'react-native';
import { colors, radius, shadows, space } from '../../styles/theme.js';
import Gradient from './Gradient.jsx';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';

/** The round "+" for a Screen's `floating` slot. */
export default function FloatingButton({ label, onPress, icon = 'plus' }) {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Gradient />
      <Icon name={icon} size={30} color="onPrimary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadows.raised,
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
});
