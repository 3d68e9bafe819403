import { isLocked, isWritable } from '@footround/domain/notes/locking';
import { EmptyState, Loaded, Screen } from '../../components/common/index.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useIsHistoryPartial } from '../../hooks/useSession.js';
import { visitNote } from '../../store/notes/notes.js';
import LockedNote from './components/LockedNote.jsx';
import NoteEditor from './components/NoteEditor.jsx';

function whyNoNote(visit) {
  if (!visit) {
    return 'This visit is no longer on this phone.';
  }
  return visit.status === 'completed'
    ? 'Its note has not reached this phone. Try again after the next sync.'
    : 'A note is written once the visit has been started.';
}

export default function NoteScreen({ route, navigation }) {
  const { appointmentId } = route.params;
  const query = useQuery(visitNote, appointmentId);
  const { data } = query;
  const isHistoryPartial = useIsHistoryPartial();

  if (isLocked(data?.note)) {
    return <LockedNote {...data} />;
  }
  if (data && isWritable(data.visit, data.note)) {
    // History downloads oldest first, so the newest local note may be outdated.
    return (
      <NoteEditor
        key={appointmentId}
        {...data}
        isHistoryPartial={isHistoryPartial}
        lastNote={isHistoryPartial ? null : data.lastNote}
        lastTested={isHistoryPartial ? null : data.lastTested}
      />
    );
  }
  return (
    <Screen title="Note">
      <Loaded query={query} height={160}>
        {() => (
          <EmptyState
            icon="clipboard-text-off-outline"
            title="No note for this visit"
            hint={whyNoNote(data?.visit)}
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
