import { localDay, toInstant } from '@footround/domain/days';
import { recallWeeksOf } from '@footround/domain/patients/likely';
import { Button, ListGroup } from '../common/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useToday } from '../../hooks/useNow.js';
import { savePatient } from '../../store/patients/patients.js';
import { formatDate } from '../../utils/dates.js';
import { countOf } from '../../utils/words.js';
import Detail from './Detail.jsx';

export default function HealthRows({ patient }) {
  const today = useToday();
  const save = useAction(savePatient);
  const reviewed =
    patient.historyReviewedAt && localDay(patient.historyReviewedAt);
  return (
    <ListGroup title="Health">
      <Detail label="GP" value={patient.gpName} />
      <Detail
        label="Time between visits"
        value={countOf(recallWeeksOf(patient), 'week')}
      />
      <Detail label="Medical history" value={patient.medicalHistory} />
      <Detail label="Medication" value={patient.medication} />
      <Detail
        label="History and medication last reviewed"
        value={reviewed ? formatDate(reviewed) : 'Never'}
      />
      {reviewed !== today && (
        <Button
          label="Mark as reviewed today"
          icon="check"
          variant="quiet"
          compact
          busy={save.busy}
          onPress={() =>
            save.run({
              id: patient.id,
              historyReviewedAt: toInstant(Date.now()),
            })
          }
        />
      )}
    </ListGroup>
  );
}
