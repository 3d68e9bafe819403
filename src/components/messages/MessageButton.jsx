import { useQuery } from '../../hooks/useQuery.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { readyMessage } from '../../store/messages/readyMessages.js';
import { Button, Column } from '../common/index.js';
import ComposeSheet from './ComposeSheet.jsx';
import ObstacleNotice from './ObstacleNotice.jsx';
import { useSendMessage } from './useSendMessage.js';

/**
 * Opens the compose sheet for `about`, or with `oneTap` sends a ready text at
 * once. While that is blocked it is disabled, over the reason; `unexplained`
 * leaves the reason to a neighbour. `onSent` gets the log entry, and other props
 * go to Button.
 */
export default function MessageButton({
  about,
  oneTap,
  unexplained,
  onSent,
  fill,
  ...button
}) {
  const sheets = useSheets();
  const { data: ready, error } = useQuery(readyMessage, about);
  const send = useSendMessage();
  const compose = useTask(() => sheets.open(ComposeSheet, { about }));

  async function start() {
    const task = oneTap && ready && !ready.notReady ? send : compose;
    const { value: entry } = await task.run({ about });
    if (entry) {
      onSent?.(entry);
    }
  }

  return (
    <Column gap="sm" fill={fill}>
      <Button
        variant="secondary"
        icon="message-text-outline"
        busy={send.busy}
        // After a failed read the sheet shows the failure, with Retry.
        disabled={ready ? Boolean(ready.blocked) : !error}
        accessibilityHint={ready?.blocked?.reason}
        onPress={start}
        {...button}
      />
      {!unexplained && (
        <ObstacleNotice obstacle={ready?.blocked} patientId={about.patientId} />
      )}
    </Column>
  );
}
