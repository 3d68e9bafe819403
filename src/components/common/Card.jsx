import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space, tones } from '../../styles/theme.js';
import Tappable from './Tappable.jsx';

/** A white card. `stripe` is a tone for its top edge; `flush` drops the padding. */
export default function Card({ stripe, flush, style, children, ...props }) {
  const Frame = props.onPress ? Tappable : View;
  return (
    <Frame style={[styles.card, !flush && styles.padded, style]} {...props}>
      {stripe && (
        <View style={[styles.stripe, { backgroundColor: tones[stripe].ink }]} />
      )}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  stripe: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
});
