import { localDay } from '@footround/domain/days';
import {
  clockMinute,
  DAY_MINUTES,
  minuteClock,
} from '@footround/domain/diary/grid';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Text } from '../../../components/common/index.js';
import { colors, layout, type } from '../../../styles/theme.js';
import DayColumn from './DayColumn.jsx';
import { GRID_TEXT_SCALE, HOUR_HEIGHT, USUAL_START } from './views.js';

const HOURS = Array.from({ length: 23 }, (_, index) => (index + 1) * 60);
const LEAD_MINUTES = 20;

/** Where the grid opens: at the start of work, or near now partway through today. */
function openingMinute(columns) {
  const blocks = columns.flatMap(({ work, visits }) =>
    [work ?? [], visits].flat(),
  );
  const starts = blocks.map(block => block.from).filter(Boolean);
  const first = starts.length ? Math.min(...starts) : USUAL_START;
  const now = clockMinute(Date.now());
  const underWay =
    columns.length === 1 &&
    columns[0].day === localDay(Date.now()) &&
    blocks.some(block => block.to > now);
  return Math.max(first, underWay ? now - 30 : 0) - LEAD_MINUTES;
}

const Hours = memo(({ scale, narrow }) =>
  HOURS.map(minute => (
    <Text
      key={minute}
      variant="caption"
      color="muted"
      center
      maxFontSizeMultiplier={1.2}
      style={[styles.hour, { top: minute * scale }]}
    >
      {narrow ? minute / 60 : minuteClock(minute)}
    </Text>
  )),
);

/** The hours of the day down the side, and a column for each laid-out day. */
export default function TimeGrid({ view, columns, loaded }) {
  const scroller = useRef(null);
  const [measured, setMeasured] = useState(false);
  const { fontScale } = useWindowDimensions();
  const growth = view.isWeek
    ? 1
    : Math.min(Math.max(fontScale, 1), GRID_TEXT_SCALE);
  const scale = (HOUR_HEIGHT * growth) / 60;

  const open = useEffectEvent(() =>
    scroller.current.scrollTo({
      y: openingMinute(columns) * scale,
      animated: false,
    }),
  );
  // At once, so that midnight never shows, and again when the visits are known.
  useEffect(() => {
    if (measured) {
      open();
    }
  }, [measured, loaded]);

  return (
    <ScrollView
      ref={scroller}
      aria-busy={!loaded}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => setMeasured(true)}
    >
      <View style={[styles.grid, { height: DAY_MINUTES * scale }]}>
        <View aria-hidden style={[styles.hours, { width: view.hoursWidth }]}>
          <Hours scale={scale} narrow={view.isWeek} />
        </View>
        {columns.map((column, index) => (
          <DayColumn
            key={index}
            column={column}
            rules={HOURS}
            scale={scale}
            narrow={view.isWeek}
            loaded={loaded}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: layout.list.paddingBottom },
  grid: { flexDirection: 'row' },
  hours: { backgroundColor: colors.card },
  hour: {
    position: 'absolute',
    width: '100%',
    marginTop: -type.caption.lineHeight / 2,
  },
});
