import { StyleSheet, View } from 'react-native';
import { Tappable, Text } from '../../../components/common/index.js';
import { useToday } from '../../../hooks/useNow.js';
import { colors, radius, space } from '../../../styles/theme.js';
import { formatDay, formatLongDay } from '../../../utils/dates.js';
import { countOf } from '../../../utils/words.js';
import { VIEWS } from './views.js';

const TEXT_SCALE = 1.3;
const VISITS_A_DOT = 3;
const MOST_DOTS = 4;

function DayButton({ day, visits, chosen, isToday, onPress }) {
  const [weekday, date] = formatDay(day).split(' ');
  const clashes = visits.some(({ item }) => item.clash);
  const dots = Math.min(Math.ceil(visits.length / VISITS_A_DOT), MOST_DOTS);
  const ink = usual => (chosen ? 'onPrimary' : usual);
  const dotColor = colors[ink(clashes ? 'danger' : 'primary')];
  const summary = [
    formatLongDay(day),
    countOf(visits.length, 'visit'),
    clashes && 'with a clash',
  ];
  return (
    <Tappable
      role="tab"
      aria-selected={chosen}
      aria-label={summary.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, chosen && styles.chosen]}
    >
      <Text
        variant="caption"
        color={ink(isToday ? 'primary' : 'secondary')}
        maxFontSizeMultiplier={TEXT_SCALE}
      >
        {weekday}
      </Text>
      <Text
        variant="heading"
        color={ink(isToday ? 'primary' : 'text')}
        maxFontSizeMultiplier={TEXT_SCALE}
      >
        {date}
      </Text>
      <View style={styles.dots}>
        {Array.from({ length: dots }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, { backgroundColor: dotColor }]}
          />
        ))}
      </View>
    </Tappable>
  );
}

/** Laid-out `days` to open, dotted by how busy they are. `overColumns` lines them up with the grid. */
export default function DayStrip({ days, chosen, overColumns, onOpen }) {
  const today = useToday();
  return (
    <View
      role="tablist"
      aria-label="Days"
      style={[styles.strip, overColumns && styles.overColumns]}
    >
      {days.map(({ day, visits }) => (
        <DayButton
          key={day}
          day={day}
          visits={visits}
          chosen={day === chosen}
          isToday={day === today}
          onPress={() => onOpen(day)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    marginHorizontal: -space.lg,
    paddingHorizontal: space.xs,
  },
  overColumns: { paddingLeft: VIEWS.week.hoursWidth, paddingRight: 0 },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.primaryTint },
  chosen: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 2, height: 5 },
  dot: { width: 5, borderRadius: radius.full },
});
