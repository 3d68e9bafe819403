import AppointmentScreen from '../../screens/appointments/AppointmentScreen.jsx';

export default {
  screens: [
    {
      name: 'Appointment',
      component: AppointmentScreen,
    },
  ],
};
