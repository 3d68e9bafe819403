import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { Button } from '../common/index.js';
import RecommendationSheet from './RecommendationSheet.jsx';

/** Opens the recommendation sheet. Other props go to Button. */
export default function RecommendButton({
  patientId,
  appointmentId,
  ...button
}) {
  const sheets = useSheets();
  const open = useTask(() =>
    sheets.open(RecommendationSheet, { patientId, appointmentId }),
  );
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
