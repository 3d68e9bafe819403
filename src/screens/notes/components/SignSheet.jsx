import { unansweredPrompts } from '@footround/domain/notes/sections';
import { fullName } from '@footround/domain/records/patient';
import { Button, Notice } from '../../../components/common/index.js';
import { useAfterDoubleTap } from '../../../hooks/useAfterDoubleTap.js';
import { useDraftState } from '../useDraft.js';
import CopiedAddenda from './CopiedAddenda.jsx';
import DraftSheet from './DraftSheet.jsx';
import NoteBody from './NoteBody.jsx';

/** The note as it will stand, since much of it may have been copied unread. */
export default function SignSheet({ session, patient, catalogue, close }) {
  const draft = useDraftState(session, state => state.draft);
  const note = { ...draft, footRisk: patient.footRisk };
  const unanswered = unansweredPrompts(note).join('; ');
  // Lock note rises where Sign & lock was.
  const ready = useAfterDoubleTap();
  return (
    <DraftSheet
      {...{ session, close }}
      title="Lock this note?"
      subtitle={`${fullName(patient)}. Once locked, it takes only addenda.`}
      footer={
        <Button
          label="Lock note"
          icon="lock-check-outline"
          ready={ready}
          onPress={() => close(true)}
        />
      }
    >
      {note.copiedFindings && (
        <Notice
          tone="warning"
          body="The copied findings were not confirmed, so they will be left out."
        />
      )}
      {unanswered ? (
        <Notice tone="warning" body={`Left unanswered: ${unanswered}.`} />
      ) : null}
      {!note.treatmentsDone.length && (
        <Notice tone="warning" body="No treatment is recorded." />
      )}
      <CopiedAddenda session={session} />
      <NoteBody {...{ note, catalogue }} brief />
    </DraftSheet>
  );
}
