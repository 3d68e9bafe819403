import { phraseList } from '@footround/domain/records/clinical';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button, FormField, Sheet } from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useZodForm } from '../../../hooks/useZodForm.js';
import { savePhrases } from '../../../store/notes/wording.js';

const phrasesForm = z.object({
  phrases: z.string().transform((typed, context) => {
    const lines = typed.split('\n').map(line => line.trim());
    const phrases = [...new Set(lines.filter(Boolean))];
    const { error } = phraseList.safeParse({ phrases });
    if (error) {
      const [{ message, path }] = error.issues;
      const index = path[1];
      context.addIssue(
        index === undefined ? message : `Phrase ${index + 1}: ${message}`,
      );
    }
    return phrases;
  }),
});

/** Edits a section's phrases as lines of text, which is also how they are reordered. */
export default function PhrasesSheet({ section, phrases, close }) {
  const form = useZodForm(phrasesForm, { phrases: phrases.join('\n') });
  const saving = useAction(savePhrases);

  const save = form.handleSubmit(async fields => {
    if ((await saving.run({ ...fields, section: section.key })).ok) {
      close();
    }
  });

  return (
    <Sheet
      title={`${section.title} phrases`}
      dirty={form.formState.isDirty}
      footer={<Button label="Save phrases" busy={saving.busy} onPress={save} />}
    >
      <FormField
        control={form.control}
        name="phrases"
        label="One phrase on each line"
        hint="Put the ones that you use most at the top."
        multiline
        inputStyle={styles.lines}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lines: { minHeight: 220, lineHeight: 28 },
});
