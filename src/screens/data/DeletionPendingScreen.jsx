import {
  Button,
  Loaded,
  Notice,
  Screen,
} from '../../components/common/index.js';
import SignOutButton from '../../components/practice/SignOutButton.jsx';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSession, useSyncStatus } from '../../hooks/useSession.js';
import { useTask } from '../../hooks/useTask.js';
import { useToast } from '../../hooks/useToast.js';
import { formatDate } from '../../utils/dates.js';
import ExportChoices from './components/ExportChoices.jsx';
import WhatIsKept from './components/WhatIsKept.jsx';
import { useDeletionPlan } from './useDeletionPlan.js';

/** Shown in place of the practice while its deletion is asked for. */
export default function DeletionPendingScreen() {
  const { backend, syncNow } = useRuntime();
  const { account, practice } = useSession();
  const failure = useSyncStatus(sync => sync.failure);
  const toast = useToast();
  const plan = useDeletionPlan();

  const withdraw = useTask(async () => {
    await backend.withdrawDeletion();
    await syncNow();
    toast.success('Request withdrawn');
  });

  return (
    <Screen
      title="Deletion requested"
      subtitle={account.email}
      actions={<SignOutButton />}
      footer={
        <Button
          label="Withdraw the request"
          busy={withdraw.busy}
          onPress={withdraw.run}
        />
      }
    >
      <Notice
        tone="warning"
        icon="delete-clock-outline"
        body={`You asked on ${formatDate(practice.deletionRequestedAt)} to delete this account. Export what is kept, or withdraw the request to open your practice and its payment links again.`}
      />
      {failure ? (
        <Notice
          tone="danger"
          title="Couldn’t sync"
          body={failure}
          action={{ label: 'Sync again', onPress: syncNow }}
        />
      ) : null}
      <ExportChoices />
      <Loaded query={plan}>{data => <WhatIsKept plan={data} />}</Loaded>
    </Screen>
  );
}
