import { addDays, localDay } from '@footround/domain/days';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useBooking } from '../../components/appointments/useBooking.js';
import {
  FloatingButton,
  Loaded,
  Screen,
} from '../../components/common/index.js';
import { useToday } from '../../hooks/useNow.js';
import { TARGET } from '../../styles/theme.js';
import { formatDayAndYear, formatMonth } from '../../utils/dates.js';
import DayStrip from './components/DayStrip.jsx';
import DiaryActions from './components/DiaryActions.jsx';
import DiaryControls from './components/DiaryControls.jsx';
import EmptyHint from './components/EmptyHint.jsx';
import Swipeable from './components/Swipeable.jsx';
import TimeGrid from './components/TimeGrid.jsx';
import { useDiaryWeek } from './components/useDiaryWeek.js';
import { VIEWS } from './components/views.js';

const hasEntries = ({ visits, timeOff }) => visits.length + timeOff.length > 0;

export default function DiaryScreen({ route, navigation }) {
  const today = useToday();
  const day = route.params?.day ?? today;
  const [viewName, setViewName] = useState('day');
  const view = VIEWS[viewName];
  const { query, week } = useDiaryWeek(day, view);
  const { width } = useWindowDimensions();
  const openBooking = useBooking();

  // Today is left unnamed, so that the diary turns over with it at midnight.
  const show = chosen =>
    navigation.setParams({ day: chosen === today ? undefined : chosen });

  // An empty day off gives its width to the rest of the week.
  const isInWeek = each => each.day === day || each.work || hasEntries(each);
  const columns = week.filter(
    view.isWeek ? isInWeek : each => each.day === day,
  );
  const showsEveryDay = !view.isWeek && width > week.length * TARGET;

  function openDay(chosen) {
    setViewName('day');
    show(chosen);
  }

  async function book() {
    const { value: visit } = await openBooking({ day });
    if (visit) {
      show(localDay(visit.start));
    }
  }

  return (
    <Screen
      title="Diary"
      subtitle={view.isWeek ? formatMonth(day) : formatDayAndYear(day)}
      scroll={Boolean(query.error)}
      actions={<DiaryActions day={day} onShow={show} />}
      pinned={
        <>
          <DiaryControls
            day={day}
            viewName={viewName}
            onView={setViewName}
            onShow={show}
          />
          <DayStrip
            days={showsEveryDay ? week : week.filter(isInWeek)}
            chosen={view.isWeek ? null : day}
            overColumns={view.isWeek}
            onOpen={openDay}
          />
        </>
      }
      floating={
        !query.error && (
          <FloatingButton label="New appointment" onPress={book} />
        )
      }
    >
      {query.error ? (
        <Loaded query={query} />
      ) : (
        <Swipeable onSwipe={way => show(addDays(day, way * view.days))}>
          <TimeGrid
            key={viewName}
            view={view}
            columns={columns}
            loaded={Boolean(query.data)}
          />
          {query.data && !columns.some(hasEntries) && (
            <EmptyHint left={view.hoursWidth} />
          )}
        </Swipeable>
      )}
    </Screen>
  );
}
