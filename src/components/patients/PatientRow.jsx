import { fullName } from '@footround/domain/records/patient';
import { useCramped } from '../../hooks/useCramped.js';
import { dotted } from '../../utils/words.js';
import { Avatar, ListRow } from '../common/index.js';

/** A patient in a list, by name and address. The rest is as for ListRow. */
export default function PatientRow({ patient, ...row }) {
  const cramped = useCramped();
  const name = fullName(patient);
  return (
    <ListRow
      leading={!cramped && <Avatar name={name} />}
      title={name}
      subtitle={dotted(patient.postcode, patient.address.split('\n')[0])}
      subtitleLines={cramped ? 2 : 1}
      trailing={cramped ? null : undefined}
      {...row}
    />
  );
}
