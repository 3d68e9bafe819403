import { Button, Icon, Row, Text } from '../../../components/common/index.js';
import { CHANNELS } from '../../../components/messages/channels.js';
import { useAction } from '../../../hooks/useAction.js';
import { markNotSent } from '../../../store/messages/log.js';
import { layout } from '../../../styles/theme.js';

/** The log `entry` just made, with the way to put it back if Send was never pressed. */
export default function LastSent({ entry, onUndone }) {
  const mark = useAction(markNotSent);

  async function undo() {
    if ((await mark.run({ id: entry.id })).ok) {
      onUndone();
    }
  }

  return (
    <Row gap="sm" aria-live="polite">
      <Icon name="check-circle" color="good" />
      <Text variant="small" color="secondary" style={layout.fill}>
        {CHANNELS[entry.channel].logged} for {entry.recipientName}
      </Text>
      <Button variant="quiet" compact label="Not sent?" onPress={undo} />
    </Row>
  );
}
