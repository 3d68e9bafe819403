import { addressOf } from '@footround/domain/messages/recipients';
import { TEMPLATES } from '@footround/domain/messages/templates';
import { useState } from 'react';
import { useAfterDoubleTap } from '../../hooks/useAfterDoubleTap.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToast } from '../../hooks/useToast.js';
import { readyMessage } from '../../store/messages/readyMessages.js';
import { messageTopics } from '../../store/messages/topics.js';
import { dotted } from '../../utils/words.js';
import { Button, ChoiceChips, Loaded, Sheet } from '../common/index.js';
import { addressLine, CHANNELS } from './channels.js';
import DeliveryChoices from './DeliveryChoices.jsx';
import MessageTextField from './MessageTextField.jsx';
import MinutesLateChips from './MinutesLateChips.jsx';
import ObstacleNotice from './ObstacleNotice.jsx';
import { useSendMessage } from './useSendMessage.js';

const keyOf = topic => JSON.stringify(topic.about);

const describe = ({ recipient }, channel, template) =>
  dotted(
    TEMPLATES[template]?.label,
    addressLine(recipient.name, addressOf(recipient, channel), channel),
  );

// Undefined while they are being read. The first is chosen to begin with.
function useTopics(about) {
  const { data, error } = useQuery(messageTopics, about, {
    skip: Boolean(about.template),
  });
  const own = { label: 'Own words', about };
  if (about.template || error) {
    return [own];
  }
  return data && (about.appointmentId ? [...data, own] : [own, ...data]);
}

/**
 * Shows a message for changing before it is sent, and closes with its log entry.
 * `about` is as for readyMessages; with no `template`, those that suit are offered.
 */
export default function ComposeSheet({ about: opened, close }) {
  const [chosen, setChosen] = useState({});
  // By topic, so that looking at another loses no typing.
  const [edits, setEdits] = useState({});
  const [textProblem, setTextProblem] = useState();
  const toast = useToast();
  const takesTaps = useAfterDoubleTap();
  const send = useSendMessage({
    onError: ({ code, message }) =>
      code === 'text' ? setTextProblem(message) : toast.error(message),
  });

  const topics = useTopics(opened);
  const topic = topics?.find(each => keyOf(each) === chosen.key) ?? topics?.[0];
  const key = topic && keyOf(topic);
  const { to, minutesLate } = { ...opened, ...chosen };
  const query = useQuery(
    readyMessage,
    { ...topic?.about, to, minutesLate },
    { skip: !topic, keepPrevious: true },
  );
  const ready = query.data;
  const edited = edits[key] !== undefined;
  const channel = ready?.recipient.channels.includes(chosen.channel)
    ? chosen.channel
    : ready?.channel;

  function choose(choice) {
    setChosen({ ...chosen, ...choice });
    setTextProblem(undefined);
  }

  function edit(text) {
    setEdits({ ...edits, [key]: text === ready.body ? undefined : text });
    setTextProblem(undefined);
  }

  async function sendAndClose() {
    const { about, body } = ready;
    const sent = await send.run({ about, channel, body: edits[key] ?? body });
    if (sent.value) {
      close(sent.value);
    }
  }

  return (
    <Sheet
      title="New message"
      subtitle={ready && describe(ready, channel, opened.template)}
      dirty={Object.values(edits).some(Boolean)}
      footer={
        ready && (
          <Button
            label={CHANNELS[channel].action}
            icon="send"
            busy={send.busy}
            ready={takesTaps}
            disabled={Boolean(ready.blocked || query.error)}
            onPress={sendAndClose}
          />
        )
      }
    >
      <Loaded query={query}>
        {() => (
          <>
            {topics.length > 1 && (
              <ChoiceChips
                aria-label="Template"
                scroll
                options={topics.map(each => ({
                  value: keyOf(each),
                  label: each.label,
                }))}
                value={key}
                onChange={value => choose({ key: value })}
              />
            )}
            <ObstacleNotice
              obstacle={ready.blocked}
              patientId={opened.patientId}
            />
            {ready.about.template === 'runningLate' && (
              <MinutesLateChips
                value={ready.about.minutesLate}
                disabled={edited}
                onChange={value => choose({ minutesLate: value })}
              />
            )}
            <MessageTextField
              value={edits[key] ?? ready.body}
              original={ready.body}
              channel={channel}
              error={textProblem}
              onChange={edit}
            />
            <DeliveryChoices
              ready={ready}
              channel={channel}
              onChoose={choose}
            />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
