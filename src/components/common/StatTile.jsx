import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../styles/theme.js';
import IconBox from './IconBox.jsx';
import Row from './Row.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

/** A tinted tile with an `icon`, a large `value` and a `label`. Put them in a wrapping Row. */
export default function StatTile({
  icon,
  value,
  label,
  tone = 'info',
  onPress,
}) {
  const { ink, tint } = tones[tone];
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: tint }]}
    >
      <Row gap="sm">
        <IconBox icon={icon} tone={tone} size={30} solid />
        <Text variant="title">{value}</Text>
      </Row>
      <Text variant="overline" color={ink}>
        {label}
      </Text>
    </Frame>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 88,
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
  },
});
