import { useQuery } from '../../hooks/useQuery.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { patientById } from '../../store/patients/patients.js';
import { Button } from '../common/index.js';
import RecommendationSheet from './RecommendationSheet.jsx';

/** Opens the recommendation sheet. Other props go to Button. */
export default function RecommendButton({
  patientId,
  appointmentId,
  ...button
}) {
  const sheets = useSheets();
  const { data: patient } = useQuery(patientById, patientId);
  const open = useTask(() =>
    sheets.open(RecommendationSheet, { patientId, appointmentId }),
  );
  if (patient?.archived) {
    return null;
  }
  return (
    <Button
      label="Recommend treatment"
      icon="lightbulb-on-outline"
      variant="secondary"
      onPress={open.run}
      {...button}
    />
  );
}
