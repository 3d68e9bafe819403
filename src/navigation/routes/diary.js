import DiaryScreen from '../../screens/diary/DiaryScreen.jsx';
import WorkingHoursScreen from '../../screens/diary/WorkingHoursScreen.jsx';

export default {
  tab: {
    name: 'Diary',
    component: DiaryScreen,
    icon: 'calendar-month-outline',
  },
  screens: [{ name: 'WorkingHours', component: WorkingHoursScreen }],
};
