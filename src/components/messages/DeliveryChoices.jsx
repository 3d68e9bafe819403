import { addressObstacle } from '@footround/domain/messages/obstacles';
import { ChoiceChips } from '../common/index.js';
import { CHANNELS } from './channels.js';

/** Who a ready message goes to, and by what. `onChoose` gets `{ to }` or `{ channel }`. */
export default function DeliveryChoices({ ready, channel, onChoose }) {
  const { recipient, recipients } = ready;
  return (
    <>
      {recipients.length > 1 && (
        <ChoiceChips
          label="Send to"
          options={recipients.map(({ role, name }) => ({
            value: role,
            label: name,
          }))}
          value={recipient.role}
          onChange={to => onChoose({ to })}
        />
      )}
      <ChoiceChips
        label="Send by"
        hint={addressObstacle(recipient)?.reason}
        options={recipient.channels.map(value => ({
          value,
          label: CHANNELS[value].label,
          icon: CHANNELS[value].icon,
        }))}
        value={channel}
        onChange={value => onChoose({ channel: value })}
      />
    </>
  );
}
