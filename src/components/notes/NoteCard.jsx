import { isEnteredInError, isLocked } from '@footround/domain/notes/locking';
import { treatmentNamesOf } from '@footround/domain/notes/treatments';
import { layout } from '../../styles/theme.js';
import { formatDateTime } from '../../utils/dates.js';
import { Card, Chip, Column, Row, Text } from '../common/index.js';
import Addenda from './Addenda.jsx';

function statusOf(note) {
  if (!isLocked(note)) {
    return { label: 'Draft', tone: 'warning', icon: 'pencil-outline' };
  }
  return isEnteredInError(note)
    ? { label: 'Entered in error', tone: 'danger', icon: 'cancel' }
    : { label: 'Locked', tone: 'good', icon: 'lock-outline' };
}

/** A note in brief, with all of its addenda. */
export default function NoteCard({ note, catalogue, onPress }) {
  const lines = [
    ['Assessment', note.assessment],
    ['Plan', note.plan],
    ['Treatments', treatmentNamesOf(note, catalogue).join(', ')],
  ].filter(([, text]) => text);
  return (
    <Card onPress={onPress}>
      <Row gap="xs" wrap spread>
        <Text variant="strong" style={layout.shrink}>
          {formatDateTime(note.visitAt)}
        </Text>
        <Chip {...statusOf(note)} />
      </Row>
      {lines.length > 0 && (
        <Column gap="xs">
          {lines.map(([title, text]) => (
            <Text key={title} numberOfLines={2}>
              <Text color="secondary">{title}: </Text>
              {text}
            </Text>
          ))}
        </Column>
      )}
      <Addenda note={note} />
    </Card>
  );
}
