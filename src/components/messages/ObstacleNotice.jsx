import { useRuntime } from '../../hooks/useRuntime.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { patientById } from '../../store/patients/patients.js';
import { Notice, Text } from '../common/index.js';
import ConsentSheet from '../patients/ConsentSheet.jsx';

/** Why a message cannot go, if it cannot, with the way to record a missing consent. */
export default function ObstacleNotice({ obstacle, patientId }) {
  const runtime = useRuntime();
  const sheets = useSheets();
  const recordConsent = useTask(async () => {
    const patient = await runtime.store.read(patientById, patientId);
    await sheets.open(ConsentSheet, { patient, kind: 'messaging' });
  });

  if (!obstacle) {
    return null;
  }
  const { code, reason } = obstacle;
  if (code === 'waiting') {
    return (
      <Text variant="small" color="secondary" center>
        {reason}
      </Text>
    );
  }
  return (
    <Notice
      tone="neutral"
      icon="message-off-outline"
      body={reason}
      action={
        code === 'no_consent' && {
          label: 'Record consent',
          'aria-label': 'Record consent to messages',
          onPress: recordConsent.run,
        }
      }
    />
  );
}
