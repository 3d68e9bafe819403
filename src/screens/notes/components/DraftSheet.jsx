import { useEffect } from 'react';
import { Button, Sheet } from '../../../components/common/index.js';
import { useDraftState } from '../useDraft.js';

/**
 * A sheet that works on the draft itself, so there is nothing to save or
 * discard. It goes with the editor, as when another phone locks the note.
 */
export default function DraftSheet({ session, close, ...sheet }) {
  const closed = useDraftState(session, state => state.closed);

  useEffect(() => {
    if (closed) {
      close();
    }
  }, [closed, close]);

  useEffect(
    () => () => {
      session.autosave();
    },
    [session],
  );

  return <Sheet footer={<Button label="Done" onPress={close} />} {...sheet} />;
}
