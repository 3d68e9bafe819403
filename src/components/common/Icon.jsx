import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../../styles/theme.js';

/** A Material Design icon, which screen readers skip. `color` is as for Text. */
export default function Icon({ name, size = 22, color = 'secondary', style }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
