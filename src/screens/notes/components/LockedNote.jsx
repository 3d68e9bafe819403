import { isEnteredInError } from '@footround/domain/notes/locking';
import {
  Button,
  Card,
  Notice,
  Text,
} from '../../../components/common/index.js';
import Addenda from '../../../components/notes/Addenda.jsx';
import { useSheets } from '../../../hooks/useSheets.js';
import { formatDate, formatDateTime } from '../../../utils/dates.js';
import { dotted } from '../../../utils/words.js';
import AddendumSheet from './AddendumSheet.jsx';
import InErrorNotice from './InErrorNotice.jsx';
import LostTexts from './LostTexts.jsx';
import NoteBody from './NoteBody.jsx';
import NoteFrame from './NoteFrame.jsx';

export default function LockedNote({ visit, patient, note, catalogue }) {
  const sheets = useSheets();
  const addAddendum = lost => sheets.open(AddendumSheet, { note, lost });
  return (
    <NoteFrame
      {...{ visit, patient }}
      footer={<Button label="Add addendum" icon="plus" onPress={addAddendum} />}
    >
      {isEnteredInError(note) && <InErrorNotice visit={visit} />}
      <Notice
        tone={isEnteredInError(note) ? 'neutral' : 'good'}
        icon="lock-check-outline"
        title="Signed and locked"
        body={dotted(note.signedBy, formatDateTime(note.lockedAt))}
      />
      <LostTexts
        noteId={note.id}
        catalogue={catalogue}
        keepLabel="Add as an addendum"
        onKeep={addAddendum}
      />
      <Addenda note={note} />
      <Card>
        <NoteBody {...{ note, catalogue }} />
      </Card>
      {note.copiedFrom && (
        <Text variant="small" color="secondary" center>
          Begun as a copy of the note of {formatDate(note.copiedFrom.visitAt)}
        </Text>
      )}
    </NoteFrame>
  );
}
