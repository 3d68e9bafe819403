import DeleteAccountScreen from '../../screens/data/DeleteAccountScreen.jsx';
import ExportScreen from '../../screens/data/ExportScreen.jsx';
import ImportScreen from '../../screens/data/ImportScreen.jsx';

export default {
  screens: [
    { name: 'ImportPatients', component: ImportScreen },
    { name: 'ExportData', component: ExportScreen },
    { name: 'DeleteAccount', component: DeleteAccountScreen },
  ],
};
