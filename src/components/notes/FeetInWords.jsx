import { FEET } from '@footround/domain/notes/checklist';
import { footInWords, NOT_ASSESSED } from '@footround/domain/notes/words';
import { View } from 'react-native';
import { Text } from '../common/index.js';

/** Each foot's findings, a line for each check that `linesOf(foot)` gives. */
export default function FeetInWords({
  feet,
  linesOf = footInWords,
  footStyle,
}) {
  return FEET.map(({ side, title }) => {
    const lines = linesOf(feet[side]);
    return (
      lines.length > 0 && (
        <View key={side} style={footStyle}>
          <Text variant="strong">{title}</Text>
          {lines.map(line => (
            <Text
              key={line.title}
              color={line.title === NOT_ASSESSED ? 'secondary' : 'text'}
            >
              <Text color="secondary">{line.title}: </Text>
              {line.text}
            </Text>
          ))}
        </View>
      )
    );
  });
}
