import { templatesForInvoice } from '@footround/domain/messages/topics';
import { useToday } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';
import { invoiceMessages } from '../../store/messages/threads.js';
import { formatDateTime } from '../../utils/dates.js';
import { Column, Text } from '../common/index.js';
import { CHANNELS } from './channels.js';
import MessageButton from './MessageButton.jsx';

const BUTTONS = {
  invoice: { label: 'Send invoice', icon: 'send-outline' },
  overdue: { label: 'Chase payment', icon: 'cash-clock' },
  receipt: { label: 'Send receipt', icon: 'send-outline' },
};

/** Sends an invoice, its chaser or its receipt, and says when each last went. */
export default function InvoiceMessageButtons({ invoice }) {
  const { id: invoiceId, patientId } = invoice;
  const templates = templatesForInvoice(invoice, useToday());
  const { data: sent = [] } = useQuery(invoiceMessages, invoiceId);

  return templates.map((template, index) => {
    const last = sent.find(message => message.template === template);
    return (
      <Column key={template} gap="xs">
        <MessageButton
          {...BUTTONS[template]}
          variant={index === 0 ? 'secondary' : 'quiet'}
          about={{ patientId, template, invoiceId }}
          unexplained={index < templates.length - 1}
        />
        {last && (
          <Text variant="small" color="secondary" center>
            {CHANNELS[last.channel].logged}, {formatDateTime(last.sentAt)}
          </Text>
        )}
      </Column>
    );
  });
}
