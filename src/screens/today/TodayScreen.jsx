import { useBooking } from '../../components/appointments/useBooking.js';
import VisitCard from '../../components/appointments/VisitCard.jsx';
import {
  EmptyState,
  FeatureCard,
  FloatingButton,
  Loaded,
  Screen,
  Text,
} from '../../components/common/index.js';
import { useToday } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';
import { usePractice } from '../../hooks/useSession.js';
import { visitsOnDay } from '../../store/diary/visits.js';
import { formatLongDay } from '../../utils/dates.js';

export default function TodayScreen() {
  const { displayName, practiceName } = usePractice();
  const today = useToday();
  const query = useQuery(visitsOnDay, today);
  const openBooking = useBooking();
  return (
    <Screen
      title="Today"
      subtitle={practiceName}
      floating={
        <FloatingButton label="New appointment" onPress={openBooking} />
      }
    >
      <FeatureCard>
        <Text variant="overline" color="onPrimarySoft">
          {formatLongDay(today)}
        </Text>
        <Text variant="title" color="onPrimary">
          Hello, {displayName}
        </Text>
      </FeatureCard>
      <Loaded query={query}>
        {visits =>
          visits.length ? (
            visits.map(visit => <VisitCard key={visit.id} visit={visit} />)
          ) : (
            <EmptyState
              icon="calendar-blank-outline"
              title="No visits today"
              action={{ label: 'Book', onPress: openBooking }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
