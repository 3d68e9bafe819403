import { heldPayments } from '@footround/domain/invoices/heldMoney';
import { paymentName, tenderOf } from '@footround/domain/invoices/tenders';
import { StyleSheet } from 'react-native';
import {
  Button,
  Chip,
  ListGroup,
  ListRow,
} from '../../../components/common/index.js';
import { lookOf } from '../../../components/invoices/invoiceStatus.js';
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

/** All that has happened to an invoice, oldest first. */
export default function InvoiceHistory({ details, onReverse }) {
  const { invoice, payments, renumbering, corrects } = details;
  const held = heldPayments(payments);
  const cameAfterVoid = payment =>
    Boolean(invoice.voidedAt) &&
    (payment.recordedAt ?? payment.at) >= invoice.voidedAt;
  const entries = afterVoid =>
    payments
      .filter(payment => cameAfterVoid(payment) === afterVoid)
      .map(payment => (
        <PaymentEntry
          key={payment.id}
          payment={payment}
          held={held.find(each => each.id === payment.id)}
          onReverse={onReverse}
        />
      ));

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
      {entries(false)}
      {invoice.status === 'void' && (
        <ListRow
          icon={lookOf('void').icon}
          tone="danger"
          title="Voided"
          subtitle={dotted(
            invoice.voidedAt && formatDate(invoice.voidedAt),
            invoice.voidReason,
          )}
        />
      )}
      {entries(true)}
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
