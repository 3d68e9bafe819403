import { useWindowDimensions } from 'react-native';
import { Button, IconButton, Sheet } from '../../../components/common/index.js';
import Addenda from '../../../components/notes/Addenda.jsx';
import { useSheets } from '../../../hooks/useSheets.js';
import { formatDateTime } from '../../../utils/dates.js';
import NoteBody from './NoteBody.jsx';

// Any narrower, and words here would crowd out the patient's name.
const ROOM_FOR_WORDS = 360;

function LastNoteSheet({ note, catalogue }) {
  return (
    <Sheet title="Last note" subtitle={formatDateTime(note.visitAt)}>
      <Addenda note={note} />
      <NoteBody {...{ note, catalogue }} />
    </Sheet>
  );
}

export default function LastNoteButton({ note, catalogue }) {
  const sheets = useSheets();
  const { width, fontScale } = useWindowDimensions();
  const open = () => sheets.open(LastNoteSheet, { note, catalogue });
  return width / fontScale < ROOM_FOR_WORDS ? (
    <IconButton label="Last note" icon="history" tone="info" onPress={open} />
  ) : (
    <Button label="Last note" variant="quiet" compact onPress={open} />
  );
}
