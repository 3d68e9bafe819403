import { placeholdersFor } from '@footround/domain/messages/placeholders';
import { View } from 'react-native';
import {
  ChoiceChip,
  Field,
  Row,
  SideScroll,
} from '../../../components/common/index.js';

/** In two rows that scroll sideways, so that the preview stays near the wording. */
export default function PlaceholderChips({ kind, onPick }) {
  const names = placeholdersFor(kind);
  const half = Math.ceil(names.length / 2);
  return (
    <Field
      label="Tap to insert"
      hint="{name} is whoever gets the message. To a carer, {your} becomes the patient’s name."
    >
      <SideScroll>
        <View>
          {[names.slice(0, half), names.slice(half)].map(row => (
            <Row key={row[0]} gap="sm">
              {row.map(name => (
                <ChoiceChip
                  key={name}
                  label={`{${name}}`}
                  aria-label={`Insert {${name}}`}
                  onPress={() => onPick(name)}
                />
              ))}
            </Row>
          ))}
        </View>
      </SideScroll>
    </Field>
  );
}
