import TodayScreen from '../../screens/today/TodayScreen.jsx';

export default {
  tab: { name: 'Today', component: TodayScreen, icon: 'home-variant-outline' },
  screens: [],
};
