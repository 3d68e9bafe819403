import { fullName } from '@footround/domain/records/patient';
import { useEffect, useState } from 'react';
import { Button, Notice } from '../../../components/common/index.js';
import { useDraftState } from '../useDraft.js';
import CopiedAddenda from './CopiedAddenda.jsx';
import DraftSheet from './DraftSheet.jsx';
import NoteBody from './NoteBody.jsx';

// Lock note rises where Sign & lock was, so a double tap would land on it.
const DOUBLE_TAP_MS = 400;

/** The note as it will stand, since much of it may have been copied unread. */
export default function SignSheet({ session, patient, catalogue, close }) {
  const note = useDraftState(session, state => state.draft);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <DraftSheet
      {...{ session, close }}
      title="Lock this note?"
      subtitle={`${fullName(patient)}. Once locked, it takes only addenda.`}
      footer={
        <Button
          label="Lock note"
          icon="lock-check-outline"
          disabled={!ready}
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
      {!note.treatmentsDone.length && (
        <Notice tone="warning" body="No treatment is recorded." />
      )}
      <CopiedAddenda session={session} />
      <NoteBody {...{ note, catalogue }} chart={false} />
    </DraftSheet>
  );
}
