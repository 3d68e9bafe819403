import { FEET } from '@footround/domain/notes/checklist';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { formatDate } from '../../utils/dates.js';
import {
  Button,
  Column,
  EmptyState,
  Row,
  SectionTitle,
} from '../common/index.js';
import Addenda from './Addenda.jsx';
import FootHistoryTable, { HistoryKey } from './FootHistoryTable.jsx';

// Each visit shown needs this much of the screen, at the usual text size.
const WIDTH_PER_VISIT = 93;
const FEWEST_VISITS = 2;
const MOST_VISITS = 4;

/** Each foot across a few of these `notes` at a time, the newest first. */
export default function FootHistory({ notes, onReadMore }) {
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor(width / fontScale / WIDTH_PER_VISIT);
  const columns = Math.min(Math.max(fitting, FEWEST_VISITS), MOST_VISITS);
  const [wanted, setWanted] = useState(0);
  const from = Math.max(Math.min(wanted, notes.length - columns), 0);
  const shown = notes.slice(from, from + columns);
  const hasEarlier = from + columns < notes.length || Boolean(onReadMore);

  function showEarlier() {
    setWanted(from + columns);
    if (from + 2 * columns > notes.length) {
      onReadMore?.();
    }
  }

  return (
    <>
      {(from > 0 || hasEarlier) && (
        <Row spread wrap>
          <Button
            label="Later visits"
            variant="secondary"
            compact
            disabled={from === 0}
            onPress={() => setWanted(from - columns)}
          />
          <Button
            label="Earlier visits"
            variant="secondary"
            compact
            disabled={!hasEarlier}
            onPress={showEarlier}
          />
        </Row>
      )}
      {shown.length ? (
        <>
          <HistoryKey />
          {FEET.map(foot => (
            <FootHistoryTable key={foot.side} {...foot} notes={shown} />
          ))}
          {shown
            .filter(note => note.addenda.length)
            .map(note => (
              <Column key={note.id} gap="sm">
                <SectionTitle
                  title={`* Added to the note of ${formatDate(note.visitAt)}`}
                />
                <Addenda note={note} />
              </Column>
            ))}
        </>
      ) : (
        <EmptyState
          icon="foot-print"
          title="No foot history yet"
          hint="Findings show here once their note is locked."
        />
      )}
    </>
  );
}
