import {
  Button,
  EmptyState,
  ProgressBar,
  Screen,
} from '../../components/common/index.js';
import SignOutButton from '../../components/practice/SignOutButton.jsx';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSession, useSyncStatus } from '../../hooks/useSession.js';

/** Shown on a new phone until enough has arrived to work with. */
export default function FirstDownloadScreen() {
  const { syncNow } = useRuntime();
  const { account } = useSession();
  const { online, phase, failure, progress } = useSyncStatus(sync => sync);
  const paused = online && phase === 'paused';

  return (
    <Screen
      title="Welcome back"
      subtitle={account.email}
      actions={<SignOutButton />}
      footer={online && failure && <Button label="Retry" onPress={syncNow} />}
    >
      {!online && (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title="Waiting for a signal"
          hint="This phone needs a connection once, to download your practice. It will carry on by itself."
        />
      )}
      {paused && (
        <EmptyState
          icon="sync-alert"
          tone="danger"
          title="Sync paused"
          hint={failure}
        />
      )}
      {online && !paused && (
        <EmptyState
          icon="cloud-download-outline"
          title="Getting your practice"
          hint={
            failure ??
            'Your patients and diary come first. Your history follows while you work.'
          }
        >
          <ProgressBar label="Download" value={progress ?? 0} />
        </EmptyState>
      )}
    </Screen>
  );
}
