import { peopleToCall } from '@footround/domain/patients/contacts';
import { callLink, formatPhone } from '@footround/domain/patients/phones';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useTask } from '../../hooks/useTask.js';
import { dotted, unbroken } from '../../utils/words.js';
import { ListGroup, ListRow, Sheet } from '../common/index.js';

const ROLES = { patient: 'Patient', carer: 'Carer or relative' };

function CallSheet({ people, close }) {
  return (
    <Sheet title="Who do you want to call?">
      <ListGroup>
        {people.map(person => (
          <ListRow
            key={person.who}
            icon="phone-outline"
            title={person.name}
            subtitle={dotted(
              ROLES[person.who],
              unbroken(formatPhone(person.phone)),
            )}
            onPress={() => close(person)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

/**
 * `call(patient)` rings the patient or their carer, and asks which if both have
 * a number. `peopleToCall(patient)` says beforehand whether anyone has.
 */
export default function useCallPatient() {
  const { device } = useRuntime();
  const sheets = useSheets();

  return useTask(async patient => {
    const people = peopleToCall(patient);
    if (!people.length) {
      throw new Error('There is no phone number for this patient.');
    }
    const person =
      people.length > 1 ? await sheets.open(CallSheet, { people }) : people[0];
    if (person) {
      await device.sharing.openUrl(callLink(person.phone));
    }
  }).run;
}
