import { isFilled, SECTIONS } from '@footround/domain/notes/sections';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, Text } from '../../../components/common/index.js';
import { formatTime } from '../../../utils/dates.js';
import { useDraftState } from '../useDraft.js';
import SectionLetter from './SectionLetter.jsx';

function Progress({ session, section }) {
  const filled = useDraftState(session, ({ draft }) =>
    isFilled(draft, section.key),
  );
  return <SectionLetter {...{ section, filled }} size={20} />;
}

function savingInWords({ savedAt, failure }) {
  if (failure) {
    return 'Not saved';
  }
  return savedAt ? `Saved ${formatTime(savedAt)}` : 'Saves as you go';
}

/** How far the note has got and when it was last saved, beside Sign & lock. */
export default function EditorFooter({ session, onSign }) {
  const saving = useDraftState(session, savingInWords);
  const failed = useDraftState(session, state => Boolean(state.failure));
  return (
    <Row gap="sm" wrap>
      <Column gap="xs">
        <Row style={styles.letters}>
          {SECTIONS.map(section => (
            <Progress key={section.key} {...{ session, section }} />
          ))}
        </Row>
        <Text
          variant={failed ? 'label' : 'small'}
          color={failed ? 'danger' : 'secondary'}
          maxFontSizeMultiplier={1.3}
        >
          {saving}
        </Text>
      </Column>
      <Button
        label="Sign & lock"
        icon="lock-outline"
        style={styles.sign}
        onPress={onSign}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  letters: { gap: 2 },
  sign: { flexGrow: 1, maxWidth: '100%' },
});
