import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/useCramped.js';
import {
  BAR_TEXT_SCALE,
  colors,
  layout,
  radius,
  space,
  TARGET,
} from '../../styles/theme.js';
import Gradient from './Gradient.jsx';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

const INKS = {
  main: colors.onPrimary,
  secondary: colors.primary,
  quiet: colors.primary,
  danger: colors.danger,
};

/**
 * A button: `main`, `secondary`, `quiet` or `danger`. `fill` shares a Row, and
 * `detail` is a line under the label that says what it will act on.
 */
export default function Button({
  label,
  detail,
  onPress,
  variant = 'main',
  icon,
  busy,
  disabled,
  compact,
  fill,
  style,
  ...props
}) {
  const ink = INKS[variant];
  const cramped = useCramped();
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={detail}
      disabled={Boolean(disabled || busy)}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        fill && layout.fill,
        style,
      ]}
      {...props}
    >
      {variant === 'main' && <Gradient />}
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && !cramped && <Icon name={icon} size={20} color={ink} />
      )}
      <View style={layout.shrink}>
        <Text
          variant={compact ? 'label' : 'strong'}
          color={ink}
          center={!detail || cramped}
        >
          {label}
        </Text>
        {detail ? (
          <Text
            variant="small"
            color={ink}
            center={cramped}
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {detail}
          </Text>
        ) : null}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  compact: { minHeight: TARGET, paddingHorizontal: space.md, gap: 6 },
  main: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.primaryTint,
    borderWidth: 1,
    borderColor: colors.onPrimarySoft,
  },
  quiet: { minHeight: TARGET },
  danger: { backgroundColor: colors.dangerTint },
});
