import { localClock, localDay } from '@footround/domain/days';
import { instantAt } from '@footround/domain/diary/times';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useToday } from '../../hooks/useNow.js';
import { formatRelativeDay } from '../../utils/dates.js';
import { DateField, Field, Row, TimeField } from '../common/index.js';

const DAY_WIDTH = 150;
const TIME_WIDTH = 105;

/** Paired date and time tiles whose `value` is one instant, or null. */
export default function DayAndTime({
  value,
  onChange,
  dayLabel = 'Date',
  timeLabel = 'Time',
  ...field
}) {
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const day = value && localDay(value);
  const clock = value && localClock(value);
  return (
    <Field {...field}>
      <Row wrap align="flex-start">
        <DateField
          label={dayLabel}
          value={day}
          format={chosen => formatRelativeDay(chosen, today)}
          onChange={chosen => onChange(instantAt(chosen, clock ?? '09:00'))}
          style={[styles.tile, { flexBasis: DAY_WIDTH * fontScale }]}
        />
        <TimeField
          label={timeLabel}
          value={clock}
          onChange={chosen => onChange(instantAt(day ?? today, chosen))}
          style={[styles.tile, { flexBasis: TIME_WIDTH * fontScale }]}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexShrink: 1 } });
