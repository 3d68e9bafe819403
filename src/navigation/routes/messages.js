import HandoverRecovery from '../../components/messages/HandoverRecovery.jsx';
import MessagesScreen from '../../screens/messages/MessagesScreen.jsx';
import TemplateScreen from '../../screens/messages/TemplateScreen.jsx';
import TemplatesScreen from '../../screens/messages/TemplatesScreen.jsx';
import ThreadScreen from '../../screens/messages/ThreadScreen.jsx';

export default {
  tab: {
    name: 'Messages',
    component: MessagesScreen,
    icon: 'message-text-outline',
  },
  screens: [
    {
      name: 'Thread',
      component: ThreadScreen,
      getId: ({ params }) => params.patientId,
    },
    { name: 'MessageTemplates', component: TemplatesScreen },
    { name: 'MessageTemplate', component: TemplateScreen },
  ],
  services: [HandoverRecovery],
};
