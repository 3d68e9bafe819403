import { View } from 'react-native';
import { layout, space } from '../../styles/theme.js';

/** Children one under another, a theme `gap` apart. `fill` takes the spare room. */
export default function Column({ gap = 'md', align, fill, style, ...props }) {
  return (
    <View
      style={[
        { gap: space[gap], alignItems: align },
        fill && layout.fill,
        style,
      ]}
      {...props}
    />
  );
}
