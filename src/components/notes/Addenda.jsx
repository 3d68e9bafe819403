import { StyleSheet } from 'react-native';
import { radius, space, tones } from '../../styles/theme.js';
import { formatDateTime } from '../../utils/dates.js';
import { dotted } from '../../utils/words.js';
import { Column, Text } from '../common/index.js';

/** A note's addenda, oldest first. They go wherever the note does. */
export default function Addenda({ note }) {
  return note.addenda.map(({ at, text, enteredInError }) => {
    const { ink, tint } = tones[enteredInError ? 'danger' : 'warning'];
    return (
      <Column
        key={at + text}
        gap="xs"
        style={[styles.addendum, { backgroundColor: tint }]}
      >
        <Text variant="caption" color={ink}>
          {dotted(
            enteredInError ? 'Entered in error' : 'Addendum',
            formatDateTime(at),
          )}
        </Text>
        <Text>{text}</Text>
      </Column>
    );
  });
}

const styles = StyleSheet.create({
  addendum: { padding: space.md, borderRadius: radius.control },
});
