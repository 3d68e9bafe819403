import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../styles/theme.js';
import { initialsOf } from '../../utils/words.js';
import Text from './Text.jsx';

/** The initials of a `name` in a tinted circle. */
export default function Avatar({ name, size = 44, tone = 'info' }) {
  const { ink, tint } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: tint },
      ]}
    >
      <Text
        variant="title"
        color={ink}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
