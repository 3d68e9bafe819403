import { fullName } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { Button, Loaded, Sheet } from '../../../components/common/index.js';
import HealthRows from '../../../components/patients/HealthRows.jsx';
import PatientAlerts from '../../../components/patients/PatientAlerts.jsx';
import { useQuery } from '../../../hooks/useQuery.js';
import { patientById } from '../../../store/patients/patients.js';

/** What bears on today's care, and the way to take a history mid-visit. */
export default function HealthSheet({ patientId, close }) {
  const navigation = useNavigation();
  const query = useQuery(patientById, patientId);

  function edit() {
    close();
    navigation.navigate('PatientForm', { patientId });
  }

  return (
    <Sheet
      title="Alerts and health"
      subtitle={query.data && fullName(query.data)}
      footer={
        <Button
          label="Edit their details"
          icon="pencil-outline"
          variant="secondary"
          onPress={edit}
        />
      }
    >
      <Loaded query={query}>
        {patient => (
          <>
            <PatientAlerts patient={patient} />
            <HealthRows patient={patient} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
