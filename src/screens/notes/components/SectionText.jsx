import { LIMITS } from '@footround/domain/limits';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/common/index.js';
import { TARGET } from '../../../styles/theme.js';
import { countOf } from '../../../utils/words.js';
import { useDraftField } from '../useDraft.js';

const PROMPTS = {
  subjective: 'What the patient tells you',
  objective: 'What else you see',
  assessment: 'What you make of it',
  plan: 'Care, advice and next steps',
  evaluation: 'How the treatment went',
};

/** A section's text box: the only part that a keystroke redraws. */
export default function SectionText({ session, section, missing }) {
  const { key, title } = section;
  const text = useDraftField(session, key);
  const excess = text.length - LIMITS.noteText;
  return (
    <TextField
      multiline
      aria-label={title}
      aria-invalid={missing || excess > 0}
      placeholder={PROMPTS[key]}
      value={text}
      error={
        excess > 0 && `${title} is ${countOf(excess, 'character')} too long`
      }
      onChange={typed => session.change(() => ({ [key]: typed }))}
      onBlur={session.autosave}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Any taller, and the line being typed could fall behind the keyboard.
  input: { minHeight: TARGET, maxHeight: 180 },
});
