import { localClock, localDay } from '@footround/domain/days';
import { instantAt } from '@footround/domain/diary/times';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../hooks/useNow.js';
import { colors, layout, space } from '../../../styles/theme.js';
import {
  Button,
  ChoiceChip,
  Column,
  ListGroup,
  Row,
  Text,
  useDatePicker,
} from '../../common/index.js';
import { formatStart } from '../visitWords.js';
import NearestTimes from './NearestTimes.jsx';

function standingOf({ skipped, check }, skippedText) {
  if (skipped) {
    return { text: skippedText, color: 'secondary' };
  }
  if (!check) {
    return { text: 'Checking…', color: 'secondary' };
  }
  if (check.clash) {
    return { text: check.clash, color: 'danger', clashes: true };
  }
  return check.warnings.length
    ? { text: check.warnings.join('\n'), color: 'warning' }
    : { text: 'Free', color: 'good' };
}

function LaterVisit({ visit, skippedText, onAdjust }) {
  const when = formatStart(visit.start, useToday());
  const { text, color, clashes } = standingOf(visit, skippedText);
  const toggle = visit.skipped ? 'Include' : 'Skip';
  const { pickDay, pickTime } = useDatePicker();

  async function pickAnother() {
    const day = await pickDay({ value: localDay(visit.start) });
    const clock = day && (await pickTime({ value: localClock(visit.start) }));
    if (clock) {
      onAdjust({ start: instantAt(day, clock) });
    }
  }

  return (
    <Column gap="xs" style={[styles.visit, clashes && styles.clashing]}>
      <Row>
        <View style={layout.fill}>
          <Text variant="label" style={visit.skipped && styles.struck}>
            {when}
          </Text>
          <Text variant="small" color={color}>
            {text}
          </Text>
        </View>
        <Button
          variant="quiet"
          compact
          label={toggle}
          aria-label={`${toggle} ${when}`}
          onPress={() => onAdjust({ skipped: !visit.skipped })}
        />
      </Row>
      {!visit.skipped && visit.check?.nearest.length > 0 && (
        <NearestTimes visit={visit} onPick={start => onAdjust({ start })}>
          <ChoiceChip
            label="Another time"
            aria-label={`Another time for ${when}`}
            icon="calendar-outline"
            onPress={pickAnother}
          />
        </NearestTimes>
      )}
    </Column>
  );
}

/** The visits of a `plan` after its first, each of which can be moved or skipped. */
export default function LaterVisits({ plan, skippedText }) {
  return (
    <ListGroup>
      {plan.visits.slice(1).map(visit => (
        <LaterVisit
          key={visit.id}
          visit={visit}
          skippedText={skippedText}
          onAdjust={change => plan.adjust(visit.id, change)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  visit: { padding: space.xs, paddingLeft: space.lg },
  clashing: { backgroundColor: colors.dangerTint },
  struck: { textDecorationLine: 'line-through' },
});
