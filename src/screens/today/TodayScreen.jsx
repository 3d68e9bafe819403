import { localDay } from '@footround/domain/days';
import { nextVisitOf } from '@footround/domain/workflow/nextVisit';
import { useRef } from 'react';
import { View } from 'react-native';
import { useBooking } from '../../components/appointments/useBooking.js';
import {
  FloatingButton,
  Loaded,
  Screen,
} from '../../components/common/index.js';
import { useNow } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';
import { usePractice } from '../../hooks/useSession.js';
import { visitsOnDay } from '../../store/diary/visits.js';
import Counts from './components/Counts.jsx';
import Greeting from './components/Greeting.jsx';
import NextVisit from './components/NextVisit.jsx';
import StartBar from './components/StartBar.jsx';
import ToDoList from './components/ToDoList.jsx';
import Visits from './components/Visits.jsx';
import { useToDo } from './useToDo.js';

export default function TodayScreen() {
  const { practiceName } = usePractice();
  const now = useNow();
  const today = localDay(now);
  const query = useQuery(visitsOnDay, today);
  const visits = (!query.error && query.data) || [];
  const next = nextVisitOf(visits, now);
  const toDo = useToDo(now);
  const openBooking = useBooking();
  const add = { label: 'New appointment', onPress: openBooking };
  const body = useRef(null);
  const toDoList = useRef(null);

  return (
    <Screen
      title="Today"
      subtitle={practiceName}
      bodyRef={body}
      floating={query.data && !next && <FloatingButton {...add} />}
      footer={next && <StartBar visit={next} add={add} />}
    >
      <Greeting visits={visits} now={now} />
      {next && <NextVisit key={next.id} visit={next} now={now} />}
      <Counts
        today={today}
        toDo={toDo}
        onShowToDo={() => body.current.reveal(toDoList.current)}
      />
      <Loaded query={query}>
        {() => <Visits visits={visits} next={next} onBook={openBooking} />}
      </Loaded>
      <View ref={toDoList} collapsable={false}>
        <ToDoList toDo={toDo} today={today} />
      </View>
    </Screen>
  );
}
