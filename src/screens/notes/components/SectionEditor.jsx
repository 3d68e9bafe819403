import { isFilled } from '@footround/domain/notes/sections';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Row,
  Text,
  useReveal,
} from '../../../components/common/index.js';
import { colors, space } from '../../../styles/theme.js';
import { useDraftState } from '../useDraft.js';
import CopiedChip from './CopiedChip.jsx';
import PhraseStrip from './PhraseStrip.jsx';
import SectionLetter from './SectionLetter.jsx';
import SectionText from './SectionText.jsx';

/** One of the five sections. Once a lock is `refused`, it says if it is the cause. */
export default function SectionEditor({
  ref,
  session,
  section,
  phrases,
  refused,
  copiable,
  above,
  below,
}) {
  const card = useRef(null);
  const { reveal } = useReveal();
  useImperativeHandle(ref, () => ({ reveal: () => reveal(card.current) }));
  const filled = useDraftState(session, ({ draft }) =>
    isFilled(draft, section.key),
  );
  const missing = refused && section.required && !filled;

  return (
    <Card ref={card} style={[styles.card, missing && styles.missing]}>
      <Row gap="sm" wrap>
        <SectionLetter
          {...{ section, filled }}
          tone={missing ? 'danger' : 'info'}
        />
        <Text role="heading" variant="heading" style={styles.title}>
          {section.title}
        </Text>
        {copiable && filled && <CopiedChip session={session} />}
        {!section.required && (
          <Text variant="small" color="secondary">
            Optional
          </Text>
        )}
      </Row>
      {missing && (
        <Text role="alert" aria-live="polite" variant="label" color="danger">
          Fill in {section.title} before locking
        </Text>
      )}
      {above}
      <SectionText {...{ session, section, missing }} />
      <PhraseStrip query={phrases} {...{ session, section }} />
      {below}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  missing: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 3px ${colors.dangerTint}`,
  },
  title: { flexGrow: 1 },
});
