import { formatPhone } from '@footround/domain/patients/phones';
import { Card, Column, Text } from '../../../components/common/index.js';
import { formatDate } from '../../../utils/dates.js';
import { dotted } from '../../../utils/words.js';

/** A row of the file: what could be read of its patient, and its problems. */
export default function RowCard({ row: { line, patient, problems } }) {
  const { firstName, lastName, dob, address, postcode, phone } = patient;
  const name = [firstName, lastName].filter(Boolean).join(' ');
  const details = dotted(
    dob && `Born ${formatDate(dob)}`,
    address,
    postcode,
    formatPhone(phone),
  );
  return (
    <Card>
      <Column gap="xs">
        <Text variant="overline" color="secondary">
          Row {line}
        </Text>
        <Text variant="strong">{name || 'No name'}</Text>
        {details ? (
          <Text variant="small" color="secondary">
            {details}
          </Text>
        ) : null}
        {problems.map((problem, index) => (
          <Text key={index} variant="label" color="danger">
            {problem}
          </Text>
        ))}
      </Column>
    </Card>
  );
}
