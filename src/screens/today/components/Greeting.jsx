import { isAttended } from '@footround/domain/diary/clashes';
import { visitEnd } from '@footround/domain/diary/times';
import { greetingOf } from '@footround/domain/messages/recipients';
import { StyleSheet, View } from 'react-native';
import { FeatureCard, Row, Text } from '../../../components/common/index.js';
import { useCramped } from '../../../hooks/useCramped.js';
import { usePractice } from '../../../hooks/useSession.js';
import { colors, radius, space } from '../../../styles/theme.js';
import { formatLongDay, formatTime } from '../../../utils/dates.js';
import { countOf, dotted } from '../../../utils/words.js';

const isDone = visit => visit.status === 'completed';

function partOfDay(now) {
  const hour = new Date(now).getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

function progressOf(round) {
  const done = round.filter(isDone).length;
  const visits = countOf(round.length, 'visit');
  if (done === round.length) {
    return dotted('Round finished', `${visits} done`);
  }
  return dotted(
    done ? `${done} of ${visits} done` : visits,
    `ends ${formatTime(visitEnd(round[round.length - 1]))}`,
  );
}

/** The date, and how far through the day's `visits` the practitioner is. */
export default function Greeting({ visits, now }) {
  const { displayName } = usePractice();
  const cramped = useCramped();
  const round = visits.filter(isAttended);
  return (
    <FeatureCard style={styles.card}>
      <Text
        variant="overline"
        color="onPrimarySoft"
        maxFontSizeMultiplier={1.4}
      >
        {formatLongDay(now)}
      </Text>
      {!cramped && (
        <Text variant="title" color="onPrimary">
          Good {partOfDay(now)}, {greetingOf(displayName)}
        </Text>
      )}
      {round.length > 0 && (
        <>
          <Row aria-hidden gap="xs" style={styles.track}>
            {round.map(visit => (
              <View
                key={visit.id}
                style={[styles.step, !isDone(visit) && styles.ahead]}
              />
            ))}
          </Row>
          <Text
            variant="label"
            color="onPrimarySoft"
            maxFontSizeMultiplier={1.4}
          >
            {progressOf(round)}
          </Text>
        </>
      )}
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.lg },
  track: { marginVertical: space.xs },
  step: {
    flex: 1,
    height: 6,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimary,
  },
  ahead: { opacity: 0.28 },
});
