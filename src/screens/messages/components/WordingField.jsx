import {
  insertPlaceholder,
  placeholdersFor,
} from '@footround/domain/messages/placeholders';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ChoiceChip,
  Field,
  Row,
  TextField,
} from '../../../components/common/index.js';

/** A template's wording, over the placeholders that a tap puts at the caret. */
export default function WordingField({ kind, value, onChange, ...field }) {
  const selected = useRef(null);
  // Held only after an insertion: a selection set at each key upsets keyboards.
  const [placed, setPlaced] = useState();

  function insert(name) {
    const atEnd = { start: value.length, end: value.length };
    const { wording, caret } = insertPlaceholder(
      value,
      name,
      selected.current ?? atEnd,
    );
    selected.current = { start: caret, end: caret };
    setPlaced(selected.current);
    onChange(wording);
  }

  return (
    <>
      <TextField
        label="Wording"
        multiline
        value={value}
        onChange={onChange}
        selection={placed}
        onSelectionChange={({ nativeEvent }) => {
          selected.current = nativeEvent.selection;
          setPlaced(undefined);
        }}
        inputStyle={styles.wording}
        {...field}
      />
      <Field
        label="Tap to insert"
        hint="{name} is whoever gets the message. To a carer, {your} becomes the patient’s name."
      >
        <Row gap="sm" wrap style={styles.chips}>
          {placeholdersFor(kind).map(name => (
            <ChoiceChip
              key={name}
              label={`{${name}}`}
              aria-label={`Insert {${name}}`}
              onPress={() => insert(name)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  wording: { minHeight: 168 },
  chips: { rowGap: 0 },
});
