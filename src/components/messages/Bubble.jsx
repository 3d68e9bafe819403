import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/useCramped.js';
import { colors, radius, space } from '../../styles/theme.js';
import { Text } from '../common/index.js';

/** A message's `text` under an optional `heading`. `faded` is for one not sent. */
export default function Bubble({ heading, text, faded, selectable }) {
  const cramped = useCramped();
  return (
    <View
      style={[styles.bubble, cramped && styles.wide, faded && styles.faded]}
    >
      {heading ? (
        <Text variant="caption" color={faded ? 'secondary' : 'onPrimarySoft'}>
          {heading}
        </Text>
      ) : null}
      <Text selectable={selectable} color={faded ? 'secondary' : 'onPrimary'}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card + space.xs,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.bubble,
  },
  wide: { maxWidth: '100%' },
  faded: { backgroundColor: colors.border },
});
