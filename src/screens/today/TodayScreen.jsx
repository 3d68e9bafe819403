import { localDay } from '@footround/domain/days';
import { nextVisitOf } from '@footround/domain/workflow/nextVisit';
import { useRef } from 'react';
import { View } from 'react-native';
import { useBooking } from '../../components/appointments/useBooking.js';
import VisitCard from '../../components/appointments/VisitCard.jsx';
import {
  Card,
  EmptyState,
  FloatingButton,
  Loaded,
  Screen,
  SectionTitle,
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
      <Loaded query={query}>
        {() =>
          visits.length ? (
            next && <NextVisit key={next.id} visit={next} now={now} />
          ) : (
            <Card flush>
              <EmptyState
                icon="calendar-blank-outline"
                title="No visits today"
                action={{ label: 'Book', onPress: openBooking }}
              />
            </Card>
          )
        }
      </Loaded>
      <Counts
        today={today}
        toDo={toDo.data}
        onShowToDo={() => body.current.reveal(toDoList.current)}
      />
      {visits.length > 0 && <SectionTitle title="Today’s visits" />}
      {visits.map(visit => (
        <VisitCard
          key={visit.id}
          visit={visit}
          startable={visit !== next && visit.status === 'in_progress'}
        />
      ))}
      <View ref={toDoList} collapsable={false}>
        <ToDoList toDo={toDo} today={today} />
      </View>
    </Screen>
  );
}
