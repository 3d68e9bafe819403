import CardPaymentsScreen from '../../screens/cards/CardPaymentsScreen.jsx';
import CatalogueScreen from '../../screens/settings/CatalogueScreen.jsx';
import PracticeDetailsScreen from '../../screens/settings/PracticeDetailsScreen.jsx';
import PrivacyScreen from '../../screens/settings/PrivacyScreen.jsx';
import SettingsScreen from '../../screens/settings/SettingsScreen.jsx';
import SyncStatusScreen from '../../screens/settings/SyncStatusScreen.jsx';

export default {
  screens: [
    { name: 'Settings', component: SettingsScreen },
    { name: 'PracticeDetails', component: PracticeDetailsScreen },
    { name: 'Catalogue', component: CatalogueScreen },
    { name: 'CardPayments', component: CardPaymentsScreen },
    { name: 'SyncStatus', component: SyncStatusScreen },
    { name: 'Privacy', component: PrivacyScreen },
  ],
};
