import { addressOf } from '@footround/domain/messages/recipients';
import Bubble from '../../../components/messages/Bubble.jsx';
import { addressLine } from '../../../components/messages/channels.js';
import MessageButton from '../../../components/messages/MessageButton.jsx';
import StepCard from './StepCard.jsx';

export default function CurrentStep({ task, step, onSent }) {
  const { about, recipient, channel, body } = step;
  return (
    <StepCard task={task} step={step}>
      <Bubble
        heading={addressLine(
          recipient.name,
          addressOf(recipient, channel),
          channel,
        )}
        text={body}
      />
      <MessageButton
        variant="quiet"
        compact
        icon="pencil-outline"
        label="Change this message"
        about={about}
        onSent={onSent}
      />
    </StepCard>
  );
}
