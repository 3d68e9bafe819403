import { StyleSheet } from 'react-native';
import { layout, radius, space, tones } from '../../styles/theme.js';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import Text from './Text.jsx';

/** A status in words on a tinted pill. It is not a control: see ChoiceChip. */
export default function Chip({ label, tone = 'neutral', icon, style }) {
  const { ink, tint } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" color={ink} style={layout.shrink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
});
