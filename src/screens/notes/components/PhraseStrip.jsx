import { hasPhrase, togglePhrase } from '@footround/domain/notes/phrases';
import { StyleSheet } from 'react-native';
import {
  ChoiceChip,
  Loaded,
  Row,
  SideScroll,
} from '../../../components/common/index.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { TARGET } from '../../../styles/theme.js';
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

/** A section's one-tap phrases, from the `query` of all. A second tap takes one out again. */
export default function PhraseStrip({ query, session, section }) {
  const sheets = useSheets();
  return (
    <Loaded query={query} count={1} height={TARGET}>
      {({ [section.key]: phrases }) => (
        <SideScroll>
          <Row gap="sm">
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
        </SideScroll>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  phrase: { maxWidth: 480 },
});
