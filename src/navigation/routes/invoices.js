import InvoiceEditorScreen from '../../screens/invoices/InvoiceEditorScreen.jsx';
import InvoiceScreen from '../../screens/invoices/InvoiceScreen.jsx';
import InvoicesScreen from '../../screens/invoices/InvoicesScreen.jsx';
import { useOverdueCount } from '../../screens/invoices/list/useOverdueCount.js';
import TakingsScreen from '../../screens/invoices/TakingsScreen.jsx';
import WrapUpScreen from '../../screens/invoices/WrapUpScreen.jsx';

const getId = ({ params }) =>
  params.invoiceId ?? params.appointmentId ?? params.patientId;

export default {
  tab: {
    name: 'Invoices',
    component: InvoicesScreen,
    icon: 'receipt-text-outline',
    useBadge: useOverdueCount,
  },
  screens: [
    { name: 'WrapUp', component: WrapUpScreen, getId },
    { name: 'Invoice', component: InvoiceScreen, getId },
    { name: 'InvoiceEditor', component: InvoiceEditorScreen, getId },
    { name: 'Takings', component: TakingsScreen },
  ],
};
