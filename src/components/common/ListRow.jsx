import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/useCramped.js';
import { layout, space } from '../../styles/theme.js';
import Icon from './Icon.jsx';
import IconBox from './IconBox.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

/**
 * A row: an `icon` or `leading` element, `title`, `subtitle`, then `trailing` or
 * a chevron. In large text the icon goes, and `trailing` moves under the words.
 */
export default function ListRow({
  title,
  subtitle,
  subtitleLines,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  style,
  children,
  ...props
}) {
  const Frame = onPress ? Tappable : View;
  const cramped = useCramped();
  return (
    <Frame
      onPress={onPress && (() => onPress())}
      style={[styles.row, style]}
      {...props}
    >
      {icon ? !cramped && <IconBox icon={icon} tone={tone} /> : leading}
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="small" color="secondary" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {cramped && trailing && <View style={styles.under}>{trailing}</View>}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="muted" />
      ) : (
        !cramped && trailing
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  under: { alignItems: 'flex-start', marginTop: space.xs },
});
