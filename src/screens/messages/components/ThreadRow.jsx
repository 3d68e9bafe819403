import { localDay } from '@footround/domain/days';
import { TEMPLATES } from '@footround/domain/messages/templates';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Avatar,
  Card,
  Column,
  Row,
  Text,
} from '../../../components/common/index.js';
import { useCramped } from '../../../hooks/useCramped.js';
import { formatRelativeDay, formatTime } from '../../../utils/dates.js';

const LEAST_NAME_WIDTH = 100;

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
  const cramped = useCramped();
  const flexBasis = LEAST_NAME_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card onPress={onPress}>
      <Row>
        {!cramped && <Avatar name={name} />}
        <Column gap="xs" fill>
          <Row gap="xs" align="baseline" wrap>
            <Text
              variant="strong"
              numberOfLines={2}
              style={[styles.name, { flexBasis }]}
            >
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

const styles = StyleSheet.create({ name: { flexGrow: 1, flexShrink: 1 } });
