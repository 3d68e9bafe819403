import { fullAddress } from '@footround/domain/patients/address';
import { fullName } from '@footround/domain/records/patient';
import { Avatar, ListRow } from '../common/index.js';

/** A patient in a list, by name and address. The rest is as for ListRow. */
export default function PatientRow({ patient, ...row }) {
  const name = fullName(patient);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={fullAddress(patient)}
      subtitleLines={2}
      {...row}
    />
  );
}
