import { isStanding } from '@footround/domain/notes/locking';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useQuery } from '../../hooks/useQuery.js';
import { patientNotes } from '../../store/notes/notes.js';
import {
  Button,
  ChoiceChips,
  Column,
  EmptyState,
  Loaded,
} from '../common/index.js';
import FootHistory from './FootHistory.jsx';
import NoteCard from './NoteCard.jsx';

const PAGE = 8;

const WAYS = [
  { value: 'notes', label: 'By visit' },
  { value: 'feet', label: 'Foot history' },
];

function NotesOf({ patientId }) {
  const navigation = useNavigation();
  const [way, setWay] = useState('notes');
  const [limit, setLimit] = useState(PAGE);
  const query = useQuery(
    patientNotes,
    { patientId, limit },
    { keepPrevious: true },
  );
  const readMore = () => setLimit(limit + PAGE);

  const byVisit = ({ notes, more, catalogue }) => (
    <>
      {notes.map(note => (
        <NoteCard
          key={note.id}
          {...{ note, catalogue }}
          onPress={() =>
            navigation.navigate('Note', { appointmentId: note.id })
          }
        />
      ))}
      {more && (
        <Button label="Show earlier notes" variant="quiet" onPress={readMore} />
      )}
    </>
  );

  const byFoot = ({ notes, more }) => (
    <FootHistory
      notes={notes.filter(isStanding)}
      onReadMore={more ? readMore : undefined}
    />
  );

  return (
    <Loaded query={query}>
      {page =>
        page.notes.length ? (
          <Column>
            <ChoiceChips
              aria-label="Show notes"
              options={WAYS}
              value={way}
              onChange={setWay}
            />
            {way === 'notes' ? byVisit(page) : byFoot(page)}
          </Column>
        ) : (
          <EmptyState
            icon="clipboard-text-outline"
            title="No notes yet"
            hint="Start a visit to write the first one."
          />
        )
      }
    </Loaded>
  );
}

/** The profile's tab: a patient's notes, and each foot's findings across them. */
export default function PatientNotes({ patientId }) {
  // The key drops the page that is kept while more is read, along with its patient.
  return <NotesOf key={patientId} patientId={patientId} />;
}
