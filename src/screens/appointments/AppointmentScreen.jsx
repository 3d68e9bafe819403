import { canMove } from '@footround/domain/diary/moves';
import { useBooking } from '../../components/appointments/useBooking.js';
import {
  Button,
  EmptyState,
  Loaded,
  Screen,
} from '../../components/common/index.js';
import MessageButton from '../../components/messages/MessageButton.jsx';
import PatientAlerts from '../../components/patients/PatientAlerts.jsx';
import VisitRecommendations from '../../components/recommendations/VisitRecommendations.jsx';
import { useQuery } from '../../hooks/useQuery.js';
import { visitById } from '../../store/diary/visits.js';
import ContactButtons from './components/ContactButtons.jsx';
import MainAction from './components/MainAction.jsx';
import StatusNotice from './components/StatusNotice.jsx';
import VisitActions from './components/VisitActions.jsx';
import VisitSummary from './components/VisitSummary.jsx';

function Details({ visit }) {
  const ids = { patientId: visit.patientId, appointmentId: visit.id };
  const missed = ['cancelled', 'no_show'].includes(visit.status);
  return (
    <>
      <StatusNotice visit={visit} />
      <VisitSummary visit={visit} />
      <ContactButtons visit={visit} />
      <MessageButton label="Message patient" about={ids} compact />
      <PatientAlerts patient={visit.patient} />
      <VisitActions visit={visit} />
      {!missed && <VisitRecommendations {...ids} unexplained />}
    </>
  );
}

export default function AppointmentScreen({ route }) {
  const query = useQuery(visitById, route.params.appointmentId);
  const openBooking = useBooking();
  const visit = query.data;
  return (
    <Screen
      title="Appointment"
      actions={
        visit &&
        canMove(visit, 'edit') && (
          <Button
            label="Edit"
            aria-label="Edit appointment"
            icon="pencil-outline"
            variant="quiet"
            compact
            onPress={() => openBooking({ visit })}
          />
        )
      }
      footer={visit && <MainAction visit={visit} />}
    >
      <Loaded query={query} height={140}>
        {found =>
          found ? (
            <Details visit={found} />
          ) : (
            <EmptyState
              icon="calendar-remove-outline"
              title="This visit isn’t on this phone"
              hint="It was removed, or has not synced yet."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
