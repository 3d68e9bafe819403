import { TEMPLATES } from '@footround/domain/messages/templates';
import { useAction } from '../../hooks/useAction.js';
import { markNotSent } from '../../store/messages/log.js';
import { formatDateTime } from '../../utils/dates.js';
import { Button, Notice, Sheet } from '../common/index.js';
import Bubble from './Bubble.jsx';
import { addressLine, CHANNELS } from './channels.js';

/** What is known of one logged message, and the way to mark it not sent. */
export default function LogEntrySheet({ message, close }) {
  const { id, recipientName, recipientAddress, sentAt, notSentAt } = message;
  const { icon, logged } = CHANNELS[message.channel];
  const mark = useAction(markNotSent);

  async function toggle() {
    const { ok } = await mark.run({ id, notSent: !notSentAt });
    if (ok) {
      close();
    }
  }

  return (
    <Sheet
      title="Message"
      subtitle={addressLine(recipientName, recipientAddress, message.channel)}
      footer={
        <Button
          label={notSentAt ? 'It was sent after all' : 'Mark as not sent'}
          variant="secondary"
          busy={mark.busy}
          onPress={toggle}
        />
      }
    >
      <Bubble
        heading={TEMPLATES[message.template]?.label}
        text={message.body}
        faded={Boolean(notSentAt)}
        selectable
      />
      <Notice
        tone="neutral"
        icon={icon}
        title={`${logged}, ${formatDateTime(sentAt)}`}
        body={
          notSentAt
            ? `You marked it not sent on ${formatDateTime(notSentAt)}.`
            : 'Footround can’t see whether it went from there. If it did not, mark it so and its task comes back.'
        }
      />
    </Sheet>
  );
}
