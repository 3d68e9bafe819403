import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/common/index.js';
import { CHANNELS } from '../../../components/messages/channels.js';
import { useSendMessage } from '../../../components/messages/useSendMessage.js';
import { useAfterDoubleTap } from '../../../hooks/useAfterDoubleTap.js';

/** Sends a `step`, or with none left closes the round. Give each step its own key. */
export default function RoundButton({ step, onSent }) {
  const navigation = useNavigation();
  const send = useSendMessage();
  const [sent, setSent] = useState(false);
  const ready = useAfterDoubleTap();

  async function sendStep() {
    const { value: entry } = await send.run({ about: step.about });
    if (entry) {
      setSent(true);
      onSent(entry);
    }
  }

  return step ? (
    <Button
      icon="send"
      label={CHANNELS[step.channel].action}
      detail={`To ${step.recipient.name}`}
      busy={send.busy}
      ready={ready}
      disabled={sent}
      onPress={sendStep}
    />
  ) : (
    <Button
      label="Back to Today"
      ready={ready}
      onPress={() => navigation.goBack()}
    />
  );
}
