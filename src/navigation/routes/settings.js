import PrivacyScreen from '../../screens/settings/PrivacyScreen.jsx';
import SettingsScreen from '../../screens/settings/SettingsScreen.jsx';

export default {
  screens: [
    { name: 'Settings', component: SettingsScreen },
    { name: 'Privacy', component: PrivacyScreen },
  ],
};
