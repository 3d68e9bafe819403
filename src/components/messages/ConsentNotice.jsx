import { patientObstacle } from '@footround/domain/messages/obstacles';
import { useQuery } from '../../hooks/useQuery.js';
import { patientById } from '../../store/patients/patients.js';
import ObstacleNotice from './ObstacleNotice.jsx';

/** Says once, for several `unexplained` buttons, why a patient cannot be messaged. */
export default function ConsentNotice({ patientId }) {
  const { data: patient } = useQuery(patientById, patientId);
  return (
    <ObstacleNotice
      obstacle={patient && patientObstacle(patient)}
      patientId={patientId}
    />
  );
}
