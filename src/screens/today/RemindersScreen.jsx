import { USUAL_REMINDER_LEAD_MIN } from '@footround/domain/records/practice';
import { useEffect, useState } from 'react';
import {
  Card,
  ChoiceChips,
  Notice,
  Screen,
  SwitchRow,
  Text,
} from '../../components/common/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useForeground } from '../../hooks/useForeground.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { usePractice } from '../../hooks/useSession.js';
import { useTask } from '../../hooks/useTask.js';
import { savePractice } from '../../store/practice/practice.js';
import { updateReminders } from '../../store/workflow/visitReminders.js';
import { formatDuration } from '../../utils/dates.js';

const LEAD_TIMES = [5, 10, 15, 30, 45, 60, 120].map(value => ({
  value,
  label: formatDuration(value),
}));

function PermissionNotice() {
  const { store, device } = useRuntime();
  const { reminders } = device;
  const [permission, setPermission] = useState();
  const { run: check } = useTask(() =>
    reminders.permission().then(setPermission),
  );
  const ask = useTask(async () => {
    setPermission(await reminders.requestPermission());
    await updateReminders(store, reminders);
  });
  const openSettings = useTask(reminders.openSettings);

  useForeground(check);
  useEffect(() => {
    check();
  }, [check]);

  if (permission === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title="Notifications are off for Footround"
        body="This phone won’t show reminders until you allow them in its settings."
        action={{ label: 'Open phone settings', onPress: openSettings.run }}
      />
    );
  }
  return (
    permission === 'undecided' && (
      <Notice
        icon="bell-outline"
        body="This phone needs your permission to show reminders."
        action={{ label: 'Allow notifications', onPress: ask.run }}
      />
    )
  );
}

export default function RemindersScreen() {
  const { reminderLeadMin } = usePractice();
  const save = useAction(savePractice);
  const setLead = minutes => save.run({ reminderLeadMin: minutes });
  const on = reminderLeadMin !== null;
  return (
    <Screen title="Visit reminders">
      {on && <PermissionNotice />}
      <Card>
        <SwitchRow
          label="Remind me before each visit"
          value={on}
          onChange={wanted => setLead(wanted ? USUAL_REMINDER_LEAD_MIN : null)}
        />
        {on && (
          <ChoiceChips
            label="How long before"
            options={LEAD_TIMES}
            value={reminderLeadMin}
            onChange={setLead}
          />
        )}
      </Card>
      <Text variant="small" color="secondary">
        Reminders are for you, and work with no signal. They give only the time,
        so nobody’s name or address shows on your lock screen.
      </Text>
    </Screen>
  );
}
