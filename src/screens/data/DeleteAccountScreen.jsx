import {
  Button,
  Loaded,
  Screen,
  SectionCard,
  Text,
} from '../../components/common/index.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { sendUnsentWork } from '../../sync/unsentWork.js';
import { formatDate } from '../../utils/dates.js';
import WhatIsKept from './components/WhatIsKept.jsx';
import { useDeletionPlan } from './useDeletionPlan.js';

const SYNC_FIRST = {
  title: 'Some work has not synced',
  body: 'It has to reach the server first, to be kept with the rest of your records. Nothing has been deleted.',
  confirmLabel: 'See Sync status',
  cancelLabel: 'Not now',
};

export default function DeleteAccountScreen({ navigation }) {
  const runtime = useRuntime();
  const sheets = useSheets();
  const plan = useDeletionPlan();

  async function confirmAndRequest() {
    // Asked afresh, since what has just synced may have moved the day.
    const { keptUntil } = await runtime.backend.getDeletionPlan();
    const lastErased = `The last of your records will be erased after ${formatDate(keptUntil)}.`;
    const sure = await sheets.confirm({
      title: 'Delete your account?',
      body: `You will be signed out everywhere. ${lastErased}`,
      confirmLabel: 'Delete my account',
      cancelLabel: 'Keep my account',
      danger: true,
    });
    if (sure) {
      await runtime.backend.requestDeletion();
      await runtime.signOut({
        alreadyEnded: true,
        notice: `Deletion requested. ${lastErased} Sign in to export or withdraw.`,
      });
    }
  }

  const request = useTask(async () => {
    const unsent = await sendUnsentWork(runtime);
    if (!unsent.length) {
      await confirmAndRequest();
    } else if (await sheets.confirm(SYNC_FIRST)) {
      navigation.navigate('SyncStatus');
    }
  });

  return (
    <Screen
      title="Delete account"
      footer={
        plan.data && (
          <Button
            label="Request deletion"
            variant="danger"
            busy={request.busy}
            onPress={request.run}
          />
        )
      }
    >
      <SectionCard title="What happens now" icon="logout" tone="danger">
        <Text color="secondary">
          Your latest changes are sent, every phone is signed out and this one
          is cleared. Your payment links stop working. You can still sign in to
          export what is kept, or to withdraw the request.
        </Text>
        <Button
          label="Export my data first"
          variant="secondary"
          onPress={() => navigation.navigate('ExportData')}
        />
      </SectionCard>
      <Loaded query={plan}>{data => <WhatIsKept plan={data} />}</Loaded>
    </Screen>
  );
}
