import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  ListGroup,
  ListRow,
  Screen,
} from '../../../components/common/index.js';
import { routeTo } from '../../../components/invoices/routeTo.js';
import InvoiceMessageButtons from '../../../components/messages/InvoiceMessageButtons.jsx';
import InvoiceFigures from '../components/InvoiceFigures.jsx';
import InvoiceHeadline from './InvoiceHeadline.jsx';
import InvoiceHistory from './InvoiceHistory.jsx';
import InvoiceLinks from './InvoiceLinks.jsx';
import InvoiceNotices from './InvoiceNotices.jsx';
import { useCorrections } from './useCorrections.js';
import { useNextStep } from './useNextStep.js';

function RelatedRecords({ details }) {
  const { invoice, patient, replacement, corrects } = details;
  const { navigate } = useNavigation();
  const { patientId, appointmentId } = invoice;
  const invoiceRow = (title, other) =>
    other && (
      <ListRow
        icon="file-replace-outline"
        title={title}
        subtitle={other.number ?? 'Draft'}
        onPress={() => navigate(...routeTo(other))}
      />
    );
  return (
    <ListGroup title="See also">
      {invoiceRow('Corrected copy', replacement)}
      {invoiceRow('Void original', corrects)}
      {patient && (
        <ListRow
          icon="account-outline"
          title="Patient"
          onPress={() => navigate('Patient', { patientId })}
        />
      )}
      {appointmentId && (
        <ListRow
          icon="calendar-outline"
          title="Visit"
          onPress={() => navigate('Appointment', { appointmentId })}
        />
      )}
    </ListGroup>
  );
}

export default function IssuedInvoice({ details }) {
  const { invoice } = details;
  const corrections = useCorrections(invoice.id);
  const nextStep = useNextStep(details, corrections);

  return (
    <Screen
      title={invoice.number}
      subtitle={invoice.patientName}
      footer={nextStep && <Button {...nextStep} />}
    >
      <InvoiceHeadline invoice={invoice} />
      <InvoiceNotices details={details} onReverse={corrections.reverse.run} />
      <InvoiceMessageButtons invoice={invoice} />
      <Card>
        <InvoiceFigures invoice={invoice} />
      </Card>
      <InvoiceLinks details={details} />
      <InvoiceHistory details={details} onReverse={corrections.reverse.run} />
      <RelatedRecords details={details} />
      {invoice.status !== 'void' && (
        <Button
          label="Void invoice"
          icon="cancel"
          variant="danger"
          onPress={corrections.makeVoid.run}
        />
      )}
    </Screen>
  );
}
