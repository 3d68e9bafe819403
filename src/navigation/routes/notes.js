import DraftRecovery from '../../screens/notes/DraftRecovery.jsx';
import NoteScreen from '../../screens/notes/NoteScreen.jsx';
import NoteWordingScreen from '../../screens/notes/NoteWordingScreen.jsx';

export default {
  screens: [
    {
      name: 'Note',
      component: NoteScreen,
      getId: ({ params }) => params.appointmentId,
    },
    { name: 'NoteWording', component: NoteWordingScreen },
  ],
  services: [DraftRecovery],
};
