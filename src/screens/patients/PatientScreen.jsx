import Profile from './components/Profile.jsx';
import WithPatient from './components/WithPatient.jsx';

export default function PatientScreen({ route }) {
  return (
    <WithPatient patientId={route.params.patientId} title="Patient">
      {patient => <Profile key={patient.id} patient={patient} />}
    </WithPatient>
  );
}
