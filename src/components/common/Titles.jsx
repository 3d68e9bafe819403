import { View } from 'react-native';
import { layout } from '../../styles/theme.js';
import Text from './Text.jsx';

/** The `title` and `subtitle` of a screen or sheet, each of at most so many `lines`. */
export default function Titles({ title, subtitle, lines, style }) {
  return (
    <View style={[layout.fill, style]}>
      <Text role="heading" variant="title" numberOfLines={lines}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" color="secondary" numberOfLines={lines}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
