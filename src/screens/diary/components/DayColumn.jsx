import { localDay } from '@footround/domain/days';
import { clockMinute, minuteClock } from '@footround/domain/diary/grid';
import { instantAt } from '@footround/domain/diary/times';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useBooking } from '../../../components/appointments/useBooking.js';
import { useNow } from '../../../hooks/useNow.js';
import { colors, radius } from '../../../styles/theme.js';
import { formatDay } from '../../../utils/dates.js';
import TimeOffBlock from './TimeOffBlock.jsx';
import { USUAL_START } from './views.js';
import VisitBlock from './VisitBlock.jsx';

function NowLine({ day, scale }) {
  const now = useNow();
  return (
    localDay(now) === day && (
      <View
        testID="now-line"
        style={[styles.now, { top: clockMinute(now) * scale }]}
      >
        <View style={styles.nowDot} />
      </View>
    )
  );
}

const Rules = memo(({ rules, scale }) =>
  rules.map(minute => (
    <View key={minute} style={[styles.rule, { top: minute * scale }]} />
  )),
);

/** One day from layOutDay, at `scale` points a minute, with a line at each of `rules`. */
function DayColumn({ column, rules, scale, narrow, loaded }) {
  const { day, work, visits, timeOff, slots } = column;
  const openBooking = useBooking();
  const place = ({ from, to, lane = 0, lanes = 1 }) => ({
    position: 'absolute',
    top: from * scale,
    height: (to - from) * scale,
    left: `${(lane / lanes) * 100}%`,
    width: `${100 / lanes}%`,
  });
  // A day off starts at midnight, so its name goes where the eye will be.
  const nameOffset = ({ from, to }) => {
    const inSight = work?.from ?? USUAL_START;
    return from < inSight && to > inSight + 60 ? (inSight - from) * scale : 0;
  };

  return (
    <View style={styles.column}>
      {work && <View style={[place(work), styles.work]} />}
      <Rules rules={rules} scale={scale} />
      {timeOff.map(block => (
        <TimeOffBlock
          key={block.item.id}
          timeOff={block.item}
          narrow={narrow}
          nameOffset={nameOffset(block)}
          style={place(block)}
        />
      ))}
      {visits.map(block => (
        <VisitBlock
          key={block.item.id}
          visit={block.item}
          narrow={narrow}
          shared={block.lanes > 1}
          style={place(block)}
        />
      ))}
      {loaded &&
        slots.map(slot => (
          <Pressable
            key={slot.minute}
            role="button"
            aria-label={`Book ${minuteClock(slot.minute)}, ${formatDay(day)}`}
            onPress={() =>
              openBooking({ start: instantAt(day, minuteClock(slot.minute)) })
            }
            style={({ pressed }) => [place(slot), pressed && styles.pressed]}
          />
        ))}
      <NowLine day={day} scale={scale} />
    </View>
  );
}

export default memo(DayColumn);

const styles = StyleSheet.create({
  column: {
    flex: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  work: { backgroundColor: colors.card },
  rule: {
    position: 'absolute',
    width: '100%',
    height: 1,
    backgroundColor: colors.border,
  },
  pressed: { backgroundColor: colors.onPrimarySoft },
  now: {
    pointerEvents: 'none',
    position: 'absolute',
    width: '100%',
    height: 2,
    justifyContent: 'center',
    backgroundColor: colors.badge,
  },
  nowDot: {
    position: 'absolute',
    left: -5,
    width: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.badge,
  },
});
