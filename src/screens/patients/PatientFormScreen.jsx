import PatientForm from './components/PatientForm.jsx';
import WithPatient from './components/WithPatient.jsx';

export default function PatientFormScreen({ route }) {
  const { patientId, searched } = route.params ?? {};
  return patientId ? (
    <WithPatient patientId={patientId} title="Edit patient">
      {patient => <PatientForm key={patient.id} stored={patient} />}
    </WithPatient>
  ) : (
    <PatientForm searched={searched} />
  );
}
