import {
  EmptyState,
  Loaded,
  Screen,
} from '../../../components/common/index.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { patientById } from '../../../store/patients/patients.js';

/** The screen that `children(patient)` draws, or a bare one until they are read. */
export default function WithPatient({ patientId, title, children }) {
  const query = useQuery(patientById, patientId);
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <Loaded query={query} height={140}>
        {() => (
          <EmptyState
            icon="account-question-outline"
            title="Patient not found"
            hint="Their record has been erased, or has not reached this phone yet."
          />
        )}
      </Loaded>
    </Screen>
  );
}
