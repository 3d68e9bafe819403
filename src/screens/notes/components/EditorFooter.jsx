import { isFilled, SECTIONS } from '@footround/domain/notes/sections';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, Text } from '../../../components/common/index.js';
import { formatTime } from '../../../utils/dates.js';
import { useDraftState } from '../useDraft.js';
import { useSaveBeforeLeaving } from '../useSaveBeforeLeaving.js';
import SectionLetter from './SectionLetter.jsx';

function Progress({ session, section }) {
  const filled = useDraftState(session, ({ draft }) =>
    isFilled(draft, section.key),
  );
  return <SectionLetter {...{ section, filled }} size={20} />;
}

/** How far the note has got and when it was last saved, beside Sign & lock. */
export default function EditorFooter({ session, onSign }) {
  const savedAt = useDraftState(session, state => state.savedAt);
  const failure = useDraftState(session, state => state.failure);
  useSaveBeforeLeaving(session);
  return (
    <>
      {failure && (
        <Text
          role="alert"
          aria-live="assertive"
          variant="label"
          color="danger"
          maxFontSizeMultiplier={1.3}
        >
          {failure}
        </Text>
      )}
      <Row>
        <Column gap="xs">
          <Row style={styles.letters}>
            {SECTIONS.map(section => (
              <Progress key={section.key} {...{ session, section }} />
            ))}
          </Row>
          <Text variant="small" color="secondary" maxFontSizeMultiplier={1.3}>
            {savedAt ? `Saved ${formatTime(savedAt)}` : 'Saves as you go'}
          </Text>
        </Column>
        <Button label="Sign & lock" icon="lock-outline" fill onPress={onSign} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ letters: { gap: 2 } });
