import PatientFormScreen from '../../screens/patients/PatientFormScreen.jsx';
import PatientScreen from '../../screens/patients/PatientScreen.jsx';
import PatientsScreen from '../../screens/patients/PatientsScreen.jsx';

export default {
  tab: {
    name: 'Patients',
    component: PatientsScreen,
    icon: 'account-group-outline',
  },
  screens: [
    { name: 'Patient', component: PatientScreen },
    { name: 'PatientForm', component: PatientFormScreen },
  ],
};
