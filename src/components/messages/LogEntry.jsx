import { localDay } from '@footround/domain/days';
import { TEMPLATES } from '@footround/domain/messages/templates';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSheets } from '../../hooks/useSheets.js';
import { layout, space } from '../../styles/theme.js';
import { formatRelativeDay, formatTime } from '../../utils/dates.js';
import { dotted } from '../../utils/words.js';
import { Chip, Column, Icon, Row, Tappable, Text } from '../common/index.js';
import Bubble from './Bubble.jsx';
import { CHANNELS } from './channels.js';
import LogEntrySheet from './LogEntrySheet.jsx';

/** One logged message, under its day unless the message `above` shares that. */
function LogEntry({ message, above, patientName, today }) {
  const sheets = useSheets();
  const { body, template, recipientName, sentAt, notSentAt } = message;
  const { icon, logged } = CHANNELS[message.channel];
  const toOther = recipientName && recipientName !== patientName;
  const dated = !above || localDay(above.sentAt) !== localDay(sentAt);
  const ink = notSentAt ? 'danger' : 'secondary';
  return (
    <Column>
      {dated && (
        <Chip label={formatRelativeDay(sentAt, today)} style={styles.day} />
      )}
      <Tappable
        accessibilityHint="Shows its details"
        onPress={() => sheets.open(LogEntrySheet, { message })}
        style={styles.entry}
      >
        <Bubble
          heading={dotted(
            TEMPLATES[template]?.label,
            toOther && `To ${recipientName}`,
          )}
          text={body}
          faded={Boolean(notSentAt)}
        />
        <Row gap="xs" style={styles.status}>
          <Icon name={notSentAt ? 'cancel' : icon} size={14} color={ink} />
          <Text variant="small" color={ink} style={layout.shrink}>
            {dotted(notSentAt ? 'Not sent' : logged, formatTime(sentAt))}
          </Text>
          <Icon name="dots-horizontal" size={18} />
        </Row>
      </Tappable>
    </Column>
  );
}

export default memo(LogEntry);

const styles = StyleSheet.create({
  day: { alignSelf: 'center' },
  entry: { gap: space.xs },
  status: { justifyContent: 'flex-end' },
});
