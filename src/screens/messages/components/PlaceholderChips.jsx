import { placeholdersFor } from '@footround/domain/messages/placeholders';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChoiceChip, Field, Row } from '../../../components/common/index.js';
import { space } from '../../../styles/theme.js';

/** In two rows that scroll sideways, so that the preview stays near the wording. */
export default function PlaceholderChips({ kind, onPick }) {
  const names = placeholdersFor(kind);
  const half = Math.ceil(names.length / 2);
  return (
    <Field
      label="Tap to insert"
      hint="{name} is whoever gets the message. To a carer, {your} becomes the patient’s name."
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
      >
        <View style={styles.rows}>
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
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  rows: { paddingHorizontal: space.lg },
});
