import { useQuery } from '../../hooks/useQuery.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { readyMessage } from '../../store/messages/readyMessages.js';
import { Button, Column } from '../common/index.js';
import ComposeSheet from './ComposeSheet.jsx';
import ObstacleNotice from './ObstacleNotice.jsx';

/**
 * Opens the compose sheet for `about`. While that is blocked it is disabled, over
 * the reason; `unexplained` leaves the reason to a neighbour. `onSent` gets the
 * log entry, and other props go to Button.
 */
export default function MessageButton({
  about,
  unexplained,
  onSent,
  ...button
}) {
  const sheets = useSheets();
  const { data: ready, error } = useQuery(readyMessage, about);
  const compose = useTask(async () => {
    const entry = await sheets.open(ComposeSheet, { about });
    if (entry) {
      onSent?.(entry);
    }
  });

  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon="message-text-outline"
        // After a failed read the sheet shows the failure, with Retry.
        disabled={ready ? Boolean(ready.blocked) : !error}
        accessibilityHint={ready?.blocked?.reason}
        onPress={compose.run}
        {...button}
      />
      {!unexplained && (
        <ObstacleNotice obstacle={ready?.blocked} patientId={about.patientId} />
      )}
    </Column>
  );
}
