import { heldPayments } from '@footround/domain/invoices/heldMoney';
import { paymentName, tenderOf } from '@footround/domain/invoices/tenders';
import { TEMPLATES } from '@footround/domain/messages/templates';
import { StyleSheet } from 'react-native';
import {
  Button,
  Chip,
  ListGroup,
  ListRow,
} from '../../../components/common/index.js';
import { lookOf } from '../../../components/invoices/invoiceStatus.js';
import { CHANNELS } from '../../../components/messages/channels.js';
import { space } from '../../../styles/theme.js';
import { formatDate } from '../../../utils/dates.js';
import { dotted } from '../../../utils/words.js';
import AmountRow from '../components/AmountRow.jsx';
import { TENDER_ICONS } from '../components/tenderIcons.js';

const LATE = {
  afterVoid: 'Arrived after the void',
  afterPayment: 'Arrived after another payment',
};

function PaymentEntry({ payment, held, onReverse }) {
  const title = paymentName(payment);
  const date = formatDate(payment.takenOn);
  const action =
    payment.method === 'card' ? 'Refund to card' : 'Refund or reverse';
  return (
    <AmountRow
      title={title}
      icon={
        payment.reversesId ? 'undo-variant' : TENDER_ICONS[tenderOf(payment)]
      }
      tone={payment.reversesId ? 'warning' : 'good'}
      amountMinor={payment.amountMinor}
      detail={dotted(date, payment.reason)}
    >
      {payment.late && (
        <Chip
          label={LATE[payment.late]}
          tone="warning"
          icon="flag-outline"
          style={styles.flag}
        />
      )}
      {held && (
        <Button
          label={action}
          aria-label={`${action}: ${title}, ${date}`}
          variant="quiet"
          compact
          onPress={() => onReverse(held)}
          style={styles.reverse}
        />
      )}
    </AmountRow>
  );
}

const MessageEntry = ({
  message: { template, channel, recipientName, sentAt },
}) => (
  <ListRow
    icon={CHANNELS[channel].icon}
    tone="neutral"
    title={`${TEMPLATES[template]?.label ?? 'A'} message`}
    subtitle={dotted(
      formatDate(sentAt),
      recipientName && `To ${recipientName}`,
    )}
  />
);

const VoidEntry = ({ invoice: { voidedAt, voidReason } }) => (
  <ListRow
    icon={lookOf('void').icon}
    tone="danger"
    title="Voided"
    subtitle={dotted(voidedAt && formatDate(voidedAt), voidReason)}
  />
);

/** All that has happened to an invoice, oldest first. */
export default function InvoiceHistory({ details, onReverse }) {
  const { invoice, payments, messages, renumbering, corrects } = details;
  const held = heldPayments(payments);
  const entries = [
    invoice.status === 'void' && {
      at: invoice.voidedAt ?? invoice.issuedAt,
      row: <VoidEntry key="void" invoice={invoice} />,
    },
    ...payments.map(payment => ({
      at: payment.recordedAt ?? payment.at,
      row: (
        <PaymentEntry
          key={payment.id}
          payment={payment}
          held={held.find(each => each.id === payment.id)}
          onReverse={onReverse}
        />
      ),
    })),
    ...messages.map(message => ({
      at: message.sentAt,
      row: <MessageEntry key={message.id} message={message} />,
    })),
  ]
    .filter(Boolean)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  return (
    <ListGroup title="History">
      <ListRow
        icon={lookOf('issued').icon}
        title="Invoice issued"
        subtitle={dotted(
          formatDate(invoice.issuedAt),
          `Due ${formatDate(invoice.dueAt)}`,
          corrects && `Corrects ${corrects.number}`,
          renumbering && `First numbered ${renumbering.oldNumber}`,
        )}
      />
      {entries.map(entry => entry.row)}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  flag: { alignSelf: 'flex-start', marginTop: space.xs },
  reverse: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginLeft: -space.md,
    marginBottom: -space.md,
  },
});
