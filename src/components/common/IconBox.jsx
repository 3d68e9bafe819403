import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../styles/theme.js';
import Icon from './Icon.jsx';

/** An icon on a tinted square. It can be `round`, and `solid` for use on a tint. */
export default function IconBox({
  icon,
  tone = 'info',
  size = 40,
  round,
  solid,
}) {
  const { ink, tint } = tones[tone];
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? radius.full : radius.control,
    backgroundColor: solid ? ink : tint,
  };
  return (
    <View style={[styles.box, shape]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.54)}
        color={solid ? 'onPrimary' : ink}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
