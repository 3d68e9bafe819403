import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/index.js';
import { tones } from '../../../styles/theme.js';

/** A section's initial on a tinted square, which turns solid once it is `filled`. */
export default function SectionLetter({
  section,
  filled,
  tone = 'info',
  size = 30,
}) {
  const { ink, tint } = tones[tone];
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: filled ? ink : tint,
  };
  return (
    <View aria-hidden style={[styles.square, shape]}>
      <Text
        variant={size < 30 ? 'caption' : 'strong'}
        color={filled ? 'onPrimary' : ink}
        allowFontScaling={false}
      >
        {section.title[0]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
