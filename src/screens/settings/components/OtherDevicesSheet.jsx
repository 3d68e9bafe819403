import { useState } from 'react';
import {
  Button,
  Notice,
  Sheet,
  Text,
} from '../../../components/common/index.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useTask } from '../../../hooks/useTask.js';
import { useToast } from '../../../hooks/useToast.js';

export default function OtherDevicesSheet({ close }) {
  const { backend } = useRuntime();
  const toast = useToast();
  const [failure, setFailure] = useState(null);

  const end = useTask(
    async () => {
      setFailure(null);
      await backend.endOtherSessions();
      toast.success('Your other devices are signed out');
      close();
    },
    { onError: setFailure },
  );

  return (
    <Sheet
      title="Sign out other devices?"
      footer={
        <>
          <Button label="Sign them out" busy={end.busy} onPress={end.run} />
          <Button label="Cancel" variant="quiet" onPress={close} />
        </>
      }
    >
      <Text color="secondary">
        They stop syncing at once, and go back to Welcome when they next have a
        signal. This phone stays signed in.
      </Text>
      <Text color="secondary">
        If a lost phone can read your e-mail, change that password too: sign-in
        codes arrive there.
      </Text>
      {failure && (
        <Notice
          tone="danger"
          title="They are still signed in"
          body={failure.message}
          inSight
        />
      )}
    </Sheet>
  );
}
