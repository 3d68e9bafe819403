import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useQuery } from '../../hooks/useQuery.js';
import { patientVisits } from '../../store/diary/visits.js';
import { formatDayAndYear } from '../../utils/dates.js';
import { dotted } from '../../utils/words.js';
import {
  Button,
  Chip,
  Column,
  EmptyState,
  ListGroup,
  ListRow,
  Loaded,
} from '../common/index.js';
import { formatVisitTimes, VISIT_STATUS } from './visitWords.js';

const PAGE = 15;

function VisitRow({ visit }) {
  const navigation = useNavigation();
  const { id, start, status, cancelReason, reason } = visit;
  return (
    <ListRow
      title={formatDayAndYear(start)}
      subtitle={dotted(formatVisitTimes(visit), cancelReason ?? reason)}
      subtitleLines={2}
      trailing={<Chip {...VISIT_STATUS[status]} />}
      onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
    />
  );
}

const rowsOf = visits =>
  visits.map(visit => <VisitRow key={visit.id} visit={visit} />);

function VisitHistory({ patientId }) {
  const [limit, setLimit] = useState(PAGE);
  const query = useQuery(
    patientVisits,
    { patientId, limit },
    { keepPrevious: true },
  );
  return (
    <Loaded query={query} height={64}>
      {({ upcoming, earlier, more }) =>
        upcoming.length || earlier.length ? (
          <Column>
            <ListGroup title="Coming up">{rowsOf(upcoming)}</ListGroup>
            <ListGroup title="History">{rowsOf(earlier)}</ListGroup>
            {more && (
              <Button
                variant="quiet"
                label="Show earlier visits"
                onPress={() => setLimit(earlier.length + PAGE)}
              />
            )}
          </Column>
        ) : (
          <EmptyState
            icon="calendar-blank-outline"
            title="No visits yet"
            hint="Visits that you book for them show here."
          />
        )
      }
    </Loaded>
  );
}

/** The profile's Visits tab. The key keeps one patient's rows from another's. */
export default function PatientVisits({ patientId }) {
  return <VisitHistory key={patientId} patientId={patientId} />;
}
