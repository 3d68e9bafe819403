import {
  ListGroup,
  ListRow,
  Loaded,
  Sheet,
} from '../../../components/common/index.js';
import PatientAlerts from '../../../components/patients/PatientAlerts.jsx';
import { useQuery } from '../../../hooks/useQuery.js';
import { patientById } from '../../../store/patients/patients.js';

const BLANK = 'Not recorded';

/** What bears on today's care, without leaving the note. */
export default function HealthSheet({ patientId }) {
  return (
    <Sheet title="Alerts and health">
      <Loaded query={useQuery(patientById, patientId)}>
        {patient => (
          <>
            <PatientAlerts patient={patient} />
            <ListGroup>
              <ListRow
                title="Medical history"
                subtitle={patient.medicalHistory || BLANK}
              />
              <ListRow
                title="Medication"
                subtitle={patient.medication || BLANK}
              />
            </ListGroup>
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
