import { ListGroup, Loaded } from '../../../components/common/index.js';
import PatientRow from '../../../components/patients/PatientRow.jsx';
import { useQuery } from '../../../hooks/useQuery.js';
import { searchDeletedPatients } from '../../../store/patients/search.js';

/** Links to the deleted patients that match `text`, for export or restore. */
export default function DeletedMatches({ text, onOpen }) {
  const query = useQuery(searchDeletedPatients, text, { keepPrevious: true });
  return (
    <Loaded query={query} count={0}>
      {patients =>
        patients.length > 0 && (
          <ListGroup title="Deleted patients">
            {patients.map(patient => (
              <PatientRow
                key={patient.id}
                patient={patient}
                onPress={() => onOpen(patient.id)}
              />
            ))}
          </ListGroup>
        )
      }
    </Loaded>
  );
}
