import { hasPhrase, togglePhrase } from '@footround/domain/notes/phrases';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip, Loaded, Row } from '../../../components/common/index.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { phrasesBySection } from '../../../store/notes/wording.js';
import { space, TARGET } from '../../../styles/theme.js';
import { useDraftState } from '../useDraft.js';
import PhrasesSheet from './PhrasesSheet.jsx';

function PhraseChip({ session, sectionKey: key, phrase }) {
  const used = useDraftState(session, ({ draft }) =>
    hasPhrase(draft[key], phrase),
  );
  return (
    <ChoiceChip
      label={phrase.replace(/\.$/, '')}
      selected={used}
      style={styles.phrase}
      onPress={() =>
        session.change(draft => ({ [key]: togglePhrase(draft[key], phrase) }))
      }
    />
  );
}

/** A section's one-tap phrases. A second tap takes one out again. */
export default function PhraseStrip({ session, section }) {
  const sheets = useSheets();
  const query = useQuery(phrasesBySection);
  return (
    <Loaded query={query} count={1} height={TARGET}>
      {({ [section.key]: phrases }) => (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
        >
          <Row gap="sm" style={styles.phrases}>
            {phrases.map(phrase => (
              <PhraseChip
                key={phrase}
                sectionKey={section.key}
                {...{ session, phrase }}
              />
            ))}
            <ChoiceChip
              label="Edit phrases"
              aria-label={`Edit phrases for ${section.title}`}
              icon="pencil-outline"
              onPress={() => sheets.open(PhrasesSheet, { section, phrases })}
            />
          </Row>
        </ScrollView>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  phrases: { paddingHorizontal: space.lg },
  phrase: { maxWidth: 480 },
});
