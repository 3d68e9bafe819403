import PatientVisits from '../../components/appointments/PatientVisits.jsx';
import PatientInvoices from '../../components/invoices/PatientInvoices.jsx';
import PatientMessages from '../../components/messages/PatientMessages.jsx';
import PatientNotes from '../../components/notes/PatientNotes.jsx';
import PatientRecommendations from '../../components/recommendations/PatientRecommendations.jsx';

// The profile's tabs, in this order: visits, notes, recommendations, invoices,
// messages. Each is `{ value, label, component }`. The component is given
// `patientId` and drawn inside the profile's scrolling body, so it pages with a
// button and holds no scrolling list of its own.
export const profileTabs = [
  { value: 'visits', label: 'Visits', component: PatientVisits },
  { value: 'notes', label: 'Notes', component: PatientNotes },
  {
    value: 'recommendations',
    label: 'Recommendations',
    component: PatientRecommendations,
  },
  { value: 'invoices', label: 'Invoices', component: PatientInvoices },
  { value: 'messages', label: 'Messages', component: PatientMessages },
];
