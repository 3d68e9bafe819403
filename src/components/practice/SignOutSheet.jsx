import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useTask } from '../../hooks/useTask.js';
import { sendUnsentWork } from '../../sync/unsentWork.js';
import { Button, Sheet, Text } from '../common/index.js';
import UnsentWorkNotice from './UnsentWorkNotice.jsx';

/** Syncs, then clears the phone. If work is left unsent, it asks once more. */
export default function SignOutSheet({ close }) {
  const runtime = useRuntime();
  const [unsent, setUnsent] = useState([]);
  const showing = useRef(false);

  useEffect(() => {
    showing.current = true;
    return () => {
      showing.current = false;
    };
  }, []);

  const signOut = useTask(async () => {
    const left = await sendUnsentWork(runtime);
    setUnsent(left);
    // Closing the sheet during a slow sync calls the sign-out off.
    if (!left.length && showing.current) {
      await runtime.signOut();
    }
  });
  const signOutAnyway = useTask(runtime.signOut);

  // Staying takes the place of the first button, so a second tap loses nothing.
  return unsent.length ? (
    <Sheet
      title="Some work has not synced"
      footer={
        <>
          <Button
            label="Sign out and lose it"
            variant="danger"
            compact
            busy={signOutAnyway.busy}
            onPress={signOutAnyway.run}
          />
          <Button
            label="Stay signed in"
            disabled={signOutAnyway.busy}
            onPress={close}
          />
        </>
      }
    >
      <UnsentWorkNotice unsent={unsent} />
      <Text color="secondary">
        Stay signed in and it is safe on this phone. Sync status, in Settings,
        shows what is holding it up.
      </Text>
    </Sheet>
  ) : (
    <Sheet
      title="Sign out of this phone?"
      footer={
        <Button
          label="Sync and sign out"
          busy={signOut.busy}
          onPress={signOut.run}
        />
      }
    >
      <Text color="secondary">
        Your latest changes are sent first, then your records are cleared from
        this phone. Signing in again brings them back.
      </Text>
    </Sheet>
  );
}
