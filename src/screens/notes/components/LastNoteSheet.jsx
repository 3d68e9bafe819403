import { Sheet } from '../../../components/common/index.js';
import Addenda from '../../../components/notes/Addenda.jsx';
import { formatDateTime } from '../../../utils/dates.js';
import NoteBody from './NoteBody.jsx';

export default function LastNoteSheet({ note, catalogue }) {
  return (
    <Sheet title="Last note" subtitle={formatDateTime(note.visitAt)}>
      <Addenda note={note} />
      <NoteBody {...{ note, catalogue }} />
    </Sheet>
  );
}
