import Profile from './components/Profile.jsx';
import WithPatient from './components/WithPatient.jsx';

export default function PatientScreen({ route }) {
  const { patientId, tab } = route.params;
  return (
    <WithPatient patientId={patientId} title="Patient">
      {patient => <Profile key={patient.id} patient={patient} tab={tab} />}
    </WithPatient>
  );
}
