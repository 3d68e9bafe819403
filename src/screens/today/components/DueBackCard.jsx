import { daysBetween } from '@footround/domain/days';
import { patientObstacle } from '@footround/domain/messages/obstacles';
import { fullName } from '@footround/domain/records/patient';
import { frequencyWords } from '@footround/domain/recommendations/wording';
import { StyleSheet, View } from 'react-native';
import { useBooking } from '../../../components/appointments/useBooking.js';
import { Button, Chip, Row } from '../../../components/common/index.js';
import MessageButton from '../../../components/messages/MessageButton.jsx';
import ObstacleNotice from '../../../components/messages/ObstacleNotice.jsx';
import CallButton from '../../../components/patients/CallButton.jsx';
import { space } from '../../../styles/theme.js';
import { formatDate, formatDay } from '../../../utils/dates.js';
import { countOf, dotted } from '../../../utils/words.js';
import TaskCard from './TaskCard.jsx';

function dueWords(days) {
  if (days < 1) {
    return 'Due today';
  }
  const since =
    days < 14 ? countOf(days, 'day') : countOf(Math.floor(days / 7), 'week');
  return `Due ${since} ago`;
}

/** One `item` of the dueBack query. */
export default function DueBackCard({ item, today }) {
  const openBooking = useBooking();
  const { patient, patientId, seenAt, dueOn, weeks, reason } = item;
  const { messagedAt, putOffUntil } = item;
  const name = fullName(patient);
  return (
    <TaskCard
      task="dueBack"
      item={item}
      patient={patient}
      detail={dotted(
        `Last seen ${formatDate(seenAt)}`,
        reason,
        frequencyWords(weeks),
      )}
    >
      <Row gap="xs" wrap>
        <Chip tone="warning" label={dueWords(daysBetween(dueOn, today))} />
        {messagedAt && (
          <Chip
            tone="good"
            icon="check"
            label={`Messaged ${formatDay(messagedAt)}`}
          />
        )}
        {putOffUntil && (
          <Chip label={`Put off until ${formatDay(putOffUntil)}`} />
        )}
      </Row>
      <ObstacleNotice
        obstacle={patientObstacle(patient)}
        patientId={patientId}
      />
      <Row gap="sm" wrap>
        <Button
          variant="secondary"
          compact
          icon="calendar-plus"
          label="Book"
          aria-label={`Book ${name}`}
          style={styles.action}
          onPress={() =>
            openBooking({ patientId, reason: reason ?? undefined })
          }
        />
        <View style={styles.grow}>
          <MessageButton
            compact
            unexplained
            style={styles.action}
            label="Message"
            aria-label={`Message ${name}`}
            about={{ patientId, template: 'dueBack' }}
          />
        </View>
        <CallButton
          patient={patient}
          compact
          style={styles.action}
          aria-label={`Call ${name}`}
        />
      </Row>
    </TaskCard>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  action: { flexGrow: 1, paddingHorizontal: space.xs },
});
