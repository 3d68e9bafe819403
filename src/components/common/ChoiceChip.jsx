import { StyleSheet } from 'react-native';
import { colors, layout, radius, space } from '../../styles/theme.js';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

/** A pill to tap, solid when `selected`. With no `selected` it is a plain button. */
export default function ChoiceChip({
  label,
  count,
  icon,
  selected,
  onPress,
  style,
  ...props
}) {
  const ink = selected ? 'onPrimary' : 'text';
  const counted = count !== undefined && count !== null;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={counted ? `${label}, ${count}` : label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.target, style]}
      {...props}
    >
      <Row style={[styles.pill, selected && styles.solid]}>
        {icon && (
          <Icon name={icon} size={18} color={selected ? ink : 'primary'} />
        )}
        <Text variant="label" color={ink} style={layout.shrink}>
          {label}
        </Text>
        {counted && (
          <Text variant="caption" color="primary" style={styles.count}>
            {count}
          </Text>
        )}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    minHeight: 40,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.feature,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  solid: { backgroundColor: colors.primary, borderColor: colors.primary },
  count: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
});
