import { Button, EmptyState, Screen } from '../../components/common/index.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';

// By StorageError's code. `mayBeLost` marks those that no retry may ever mend.
const PROBLEMS = {
  disk_full: {
    icon: 'harddisk-remove',
    title: 'This phone is full',
    hint: 'Footround needs a little room to open your records. Nothing has been erased. Free some space and try again.',
  },
  keychain: { icon: 'lock-alert-outline', title: 'Your records are locked' },
  key_missing: {
    icon: 'key-alert-outline',
    title: 'Your records can’t be unlocked',
    mayBeLost: true,
  },
  newer_format: { icon: 'update', title: 'Footround needs updating' },
  unreadable: {
    icon: 'database-alert-outline',
    title: 'Your records can’t be read',
    mayBeLost: true,
  },
};

const UNKNOWN = {
  icon: 'alert-circle-outline',
  title: 'Footround couldn’t start',
};

const ERASE_QUESTION = {
  title: 'Erase this phone’s copy?',
  body: 'You will sign in again and download all that has synced. Anything that had not synced from this phone, note drafts included, will be lost for good. Restart the phone and try again first.',
  confirmLabel: 'Erase and sign in again',
  cancelLabel: 'Keep my records',
  danger: true,
};

/** Shown in place of the practice when the phone's storage will not open. */
export default function StorageProblemScreen() {
  const runtime = useRuntime();
  const sheets = useSheets();
  const { problem } = useSession();
  const { mayBeLost, ...words } = PROBLEMS[problem.code] ?? UNKNOWN;

  const retry = useTask(runtime.start);
  const startAfresh = useTask(async () => {
    if (await sheets.confirm(ERASE_QUESTION)) {
      await runtime.signOut();
    }
  });

  return (
    <Screen
      title="Footround"
      footer={
        <>
          {mayBeLost && (
            <Button
              label="Download my records again"
              variant="quiet"
              compact
              busy={startAfresh.busy}
              onPress={startAfresh.run}
            />
          )}
          <Button label="Try again" busy={retry.busy} onPress={retry.run} />
        </>
      }
    >
      <EmptyState tone="danger" hint={problem.message} {...words} />
    </Screen>
  );
}
