import { localDay } from '@footround/domain/days';
import { TEMPLATES } from '@footround/domain/messages/templates';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Column,
  Row,
  Text,
} from '../../../components/common/index.js';
import { layout } from '../../../styles/theme.js';
import { formatRelativeDay, formatTime } from '../../../utils/dates.js';

const whenSent = (sentAt, today) =>
  localDay(sentAt) === today
    ? formatTime(sentAt)
    : formatRelativeDay(sentAt, today);

function Preview({ message: { body, template, notSentAt } }) {
  const lead = notSentAt ? 'Not sent' : TEMPLATES[template]?.label;
  return (
    <>
      {lead && (
        <Text variant="caption" color={notSentAt ? 'danger' : 'primary'}>
          {`${lead} · `}
        </Text>
      )}
      {body.replace(/\s+/g, ' ')}
    </>
  );
}

export default function ThreadRow({
  thread: { name, latest },
  today,
  onPress,
}) {
  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar name={name} />
        <Column gap="xs" fill>
          <Row spread wrap style={styles.heading}>
            <Text variant="strong" style={layout.shrink}>
              {name}
            </Text>
            {latest && (
              <Text variant="small" color="muted">
                {whenSent(latest.sentAt, today)}
              </Text>
            )}
          </Row>
          <Text variant="small" color="secondary" numberOfLines={2}>
            {latest ? <Preview message={latest} /> : 'Nothing sent yet'}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { rowGap: 0 } });
