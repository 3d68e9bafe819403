import { fullName } from '@footround/domain/records/patient';
import { Screen } from '../../../components/common/index.js';
import PatientAlerts from '../../../components/patients/PatientAlerts.jsx';
import { formatDateTime } from '../../../utils/dates.js';

/** A note's screen, with whose it is and their alerts always in view. */
export default function NoteFrame({ visit, patient, ...screen }) {
  return (
    <Screen
      title={fullName(patient)}
      subtitle={formatDateTime(visit.start)}
      pinned={<PatientAlerts patient={patient} compact />}
      {...screen}
    />
  );
}
