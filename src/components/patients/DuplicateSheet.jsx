import { useAfterDoubleTap } from '../../hooks/useAfterDoubleTap.js';
import { formatDate } from '../../utils/dates.js';
import { Button, ListGroup, Sheet, Text } from '../common/index.js';
import PatientRow from './PatientRow.jsx';

/** Shows likely duplicates. Closes with `{ existing }`, which is null to save anyway. */
export default function DuplicateSheet({ matches, canChoose, close }) {
  const ready = useAfterDoubleTap();
  return (
    <Sheet
      title="Already a patient?"
      footer={
        <Button
          label="Save as a different person"
          variant="secondary"
          ready={ready}
          onPress={() => close({ existing: null })}
        />
      }
    >
      <Text color="secondary">
        You have someone with this date of birth and a matching name.
        {canChoose && ' Tap them to use that record instead.'}
      </Text>
      <ListGroup>
        {matches.map(existing => (
          <PatientRow
            key={existing.id}
            patient={existing}
            onPress={canChoose ? () => close({ existing }) : undefined}
          >
            <Text variant="small" color="secondary">
              Born {formatDate(existing.dob)}
            </Text>
          </PatientRow>
        ))}
      </ListGroup>
    </Sheet>
  );
}
