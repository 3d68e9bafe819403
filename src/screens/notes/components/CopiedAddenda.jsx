import { Column, Loaded, Text } from '../../../components/common/index.js';
import Addenda from '../../../components/notes/Addenda.jsx';
import { useQuery } from '../../../hooks/useQuery.js';
import { noteById } from '../../../store/notes/notes.js';
import { useDraftField } from '../useDraft.js';

function AddendaOf({ noteId }) {
  return (
    <Loaded query={useQuery(noteById, noteId)} count={0}>
      {note =>
        note?.addenda.length > 0 && (
          <Column gap="sm">
            <Text variant="label" color="warning">
              The note that you copied was amended. Check that what came forward
              is right.
            </Text>
            <Addenda note={note} />
          </Column>
        )
      }
    </Loaded>
  );
}

/** The addenda of the note that was copied, so that a corrected mistake does not return. */
export default function CopiedAddenda({ session }) {
  const copiedFrom = useDraftField(session, 'copiedFrom');
  return copiedFrom && <AddendaOf noteId={copiedFrom.noteId} />;
}
