import { insertPlaceholder } from '@footround/domain/messages/placeholders';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/common/index.js';
import PlaceholderChips from './PlaceholderChips.jsx';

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
      <PlaceholderChips kind={kind} onPick={insert} />
    </>
  );
}

const styles = StyleSheet.create({
  wording: { minHeight: 168 },
});
