import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles/theme.js';
import Icon from './Icon.jsx';
import IconBox from './IconBox.jsx';
import Tappable from './Tappable.jsx';
import Text from './Text.jsx';

/** A row: an `icon` or `leading` element, `title`, `subtitle`, then `trailing` or a chevron. */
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
  return (
    <Frame
      onPress={onPress && (() => onPress())}
      style={[styles.row, style]}
      {...props}
    >
      {icon ? <IconBox icon={icon} tone={tone} /> : leading}
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="small" color="secondary" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="muted" />
      ) : (
        trailing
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
});
