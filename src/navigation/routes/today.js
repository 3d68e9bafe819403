import DueBackScreen from '../../screens/today/DueBackScreen.jsx';
import MessageRoundScreen from '../../screens/today/MessageRoundScreen.jsx';
import RemindersScreen from '../../screens/today/RemindersScreen.jsx';
import TodayScreen from '../../screens/today/TodayScreen.jsx';
import VisitReminders from '../../screens/today/VisitReminders.jsx';

export default {
  tab: { name: 'Today', component: TodayScreen, icon: 'home-variant-outline' },
  screens: [
    { name: 'DueBack', component: DueBackScreen },
    {
      name: 'MessageRound',
      component: MessageRoundScreen,
      getId: ({ params }) => params.task,
    },
    { name: 'Reminders', component: RemindersScreen },
  ],
  services: [VisitReminders],
};
