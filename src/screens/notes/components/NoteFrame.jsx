import { fullName } from '@footround/domain/records/patient';
import { Screen } from '../../../components/common/index.js';
import { formatDateTime } from '../../../utils/dates.js';
import AlertStrip from './AlertStrip.jsx';

/** A note's screen, with whose it is and their alerts always in view. */
export default function NoteFrame({ visit, patient, ...screen }) {
  return (
    <Screen
      title={fullName(patient)}
      subtitle={formatDateTime(visit.start)}
      pinned={<AlertStrip patient={patient} />}
      {...screen}
    />
  );
}
